import {
  EditLeadScreen,
  EditMeetingScreen,
  LeadScreen,
  LeadsScreen,
  NewLeadScreen,
  NewMeetingScreen,
} from '@/app/staff/LeadScreens';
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
    Leads: { path: 'leads', title: 'Leads', component: LeadsScreen },
    NewLead: { path: 'leads/new', title: 'New lead', component: NewLeadScreen },
    Lead: { path: 'leads/:id', title: 'Lead', component: LeadScreen },
    EditLead: { path: 'leads/:id/edit', title: 'Edit lead', component: EditLeadScreen },
    NewMeeting: {
      path: 'leads/:leadId/meetings/new',
      title: 'Schedule meeting',
      component: NewMeetingScreen,
    },
    EditMeeting: { path: 'leads/:leadId/meetings/:id', title: 'Edit meeting', component: EditMeetingScreen },
  },
  tiles: [{ section: 'My work', label: 'Leads', screen: 'Leads', emblem: LEADS_EMBLEM }],
};
