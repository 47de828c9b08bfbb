import type { Absence } from '@lanyard/core/api/team';
import { sayDay, sayRange, sayWeekday } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Avatar } from '@/components/common/Avatar';
import { ListPage } from '@/components/common/ListPage';
import { SectionLoading } from '@/components/common/Loading';
import { Row } from '@/components/common/Row';
import { Heading } from '@/components/common/Section';
import { StatusPill } from '@/components/requests/StatusPill';
import { useToday } from '@/hooks/home';
import { useTeamCalendar, useTeamLeave } from '@/hooks/team';
import { MonthGrid } from './MonthGrid';

/** A month of the team's leave, over the list of who is off on the chosen day. */
export function TeamCalendar(): ReactElement {
  const today = useToday();
  const [chosen, setChosen] = useState(today);
  const calendar = useTeamCalendar(chosen);
  const days = calendar.data?.items;
  const holiday = days?.find(({ date }) => date === chosen)?.holiday;
  return (
    <ListPage
      source={useTeamLeave(chosen)}
      keyOf={({ requestId }) => requestId}
      row={(absence) => <AbsenceRow absence={absence} />}
      header={
        <>
          <MonthGrid chosen={chosen} today={today} days={days} onChoose={setChosen} />
          {calendar.refusal && !days && <SectionLoading source={calendar} subject="This month’s leave" />}
          <Heading>{`${sayWeekday(chosen)}, ${sayDay(chosen)}${holiday ? ` · ${holiday}` : ''}`}</Heading>
        </>
      }
      empty={{
        icon: 'calendar-outline',
        title: 'Nobody is on leave',
        hint: 'Days with leave are marked in the calendar.',
      }}
    />
  );
}

function AbsenceRow({ absence }: { absence: Absence }): ReactElement {
  const { requestId, displayName, startDate, endDate, halfDay, status } = absence;
  const screens = useScreens();
  return (
    <Row
      leading={<Avatar name={displayName} />}
      title={displayName}
      lines={[halfDay ? 'Half day' : sayRange(startDate, endDate)]}
      trailing={<StatusPill status={status} />}
      onPress={() => screens.navigate('Request', { targetType: 'leave', id: requestId })}
    />
  );
}
