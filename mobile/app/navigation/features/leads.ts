import { LEADS_EMBLEM } from '@/components/leads/stages';
import type { Feature } from '../screens';

declare module '../screens' {
  interface ScreenParams {
    Leads: { stage?: string } | undefined;
    NewLead: { stage?: string } | undefined;
    Lead: { id: string };
    EditLead: { id: string };
    NewMeeting: { leadId: string };
    EditMeeting: { leadId: string; id: string };
  }
}

export const leads: Feature = {
  screens: {
    Leads: { path: 'leads', title: 'Leads' },
    NewLead: { path: 'leads/new', title: 'New lead' },
    Lead: { path: 'leads/:id', title: 'Lead' },
    EditLead: { path: 'leads/:id/edit', title: 'Edit lead' },
    NewMeeting: { path: 'leads/:leadId/meetings/new', title: 'Schedule meeting' },
    EditMeeting: { path: 'leads/:leadId/meetings/:id', title: 'Edit meeting' },
  },
  tiles: [{ section: 'My work', label: 'Leads', screen: 'Leads', emblem: LEADS_EMBLEM }],
};
