import type { ReactElement } from 'react';
import { useGoBack, type ScreenProps } from '@/app/navigation/screens';
import { Button, type ButtonProps } from '@/components/common/Button';
import { ListPage } from '@/components/common/ListPage';
import { Page } from '@/components/common/Page';
import { Heading } from '@/components/common/Section';
import { LeadFacts } from '@/components/leads/LeadFacts';
import { LeadForm } from '@/components/leads/LeadForm';
import { MeetingForm } from '@/components/leads/MeetingForm';
import { MeetingRow } from '@/components/leads/MeetingRow';
import { PipelineColumns } from '@/components/leads/PipelineColumns';
import { PipelineTabs } from '@/components/leads/PipelineTabs';
import { stageIn } from '@/components/leads/stages';
import { useIsWide } from '@/hooks/layout';
import { useLead } from '@/hooks/leads';
import { useMeetings } from '@/hooks/meetings';
import { useAnswer } from '@/hooks/server';

export function LeadsScreen({ route, navigation }: ScreenProps<'Leads'>): ReactElement {
  const create: ButtonProps = {
    label: 'New lead',
    icon: 'add',
    onPress: () => navigation.navigate('NewLead', route.params),
  };
  if (useIsWide()) return <PipelineColumns create={create} />;
  return (
    <PipelineTabs
      stage={stageIn(route.params)}
      onStage={(stage) => navigation.setParams({ stage })}
      create={create}
    />
  );
}

export function LeadScreen({ route: { params }, navigation }: ScreenProps<'Lead'>): ReactElement {
  const lead = useLead(params.id);
  const meetings = useMeetings(params.id);
  if (!lead.data) return <Page source={lead} />;
  return (
    <ListPage
      source={meetings}
      keyOf={({ id }) => id}
      row={(meeting) => <MeetingRow meeting={meeting} />}
      header={
        <>
          <LeadFacts lead={lead.data} />
          <Heading>Meetings</Heading>
        </>
      }
      empty={{ icon: 'calendar-outline', title: 'No meetings yet', hint: 'Your next one will show on Home.' }}
      footer={
        <Button
          label="Schedule meeting"
          icon="calendar-outline"
          onPress={() => navigation.navigate('NewMeeting', { leadId: params.id })}
        />
      }
    />
  );
}

export function NewLeadScreen({ route, navigation }: ScreenProps<'NewLead'>): ReactElement {
  return (
    <LeadForm
      stage={stageIn(route.params)}
      onSaved={({ id }) => navigation.isFocused() && navigation.replace('Lead', { id })}
    />
  );
}

export function EditLeadScreen({ route: { params } }: ScreenProps<'EditLead'>): ReactElement {
  const goBack = useGoBack();
  const lead = useLead(params.id);
  if (!lead.data) return <Page source={lead} />;
  return <LeadForm key={params.id} lead={lead.data} stage={lead.data.stage} onSaved={goBack} />;
}

export function NewMeetingScreen({ route: { params } }: ScreenProps<'NewMeeting'>): ReactElement {
  const lead = useLead(params.leadId);
  return lead.data ? <MeetingForm lead={lead.data} /> : <Page source={lead} />;
}

export function EditMeetingScreen({ route: { params } }: ScreenProps<'EditMeeting'>): ReactElement {
  const lead = useLead(params.leadId);
  // Not from the cache, since the form keeps the values that it opens with.
  const meeting = useAnswer('getMeeting', { params: { id: params.id } }, { stored: false });
  if (!lead.data) return <Page source={lead} />;
  if (!meeting.data) return <Page source={meeting} />;
  return <MeetingForm key={params.id} lead={lead.data} meeting={meeting.data} />;
}
