import { HISTORY_DAYS } from '@lanyard/core/rules/attendance';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/screens';
import { Clock } from '@/components/attendance/Clock';
import { ClockState } from '@/components/attendance/ClockState';
import { PendingCorrections } from '@/components/attendance/PendingCorrections';
import { ShiftRow } from '@/components/attendance/ShiftRow';
import { SiteChoice } from '@/components/attendance/SiteChoice';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Stack } from '@/components/common/Layout';
import { ListPage } from '@/components/common/ListPage';
import { SectionLoading } from '@/components/common/Loading';
import { Section } from '@/components/common/Section';
import { TaskButton } from '@/components/common/TaskButton';
import { LocationLine } from '@/components/map/LocationLine';
import { useAttendanceHistory, useClock, useMySites } from '@/hooks/attendance';
import { useHome } from '@/hooks/home';
import { useWhereabouts } from '@/hooks/location';
import { useHasSettled } from '@/hooks/settled';

export function ClockScreen({ navigation }: ScreenProps<'Clock'>): ReactElement {
  const { attendance } = useHome();
  const whereabouts = useWhereabouts();
  const mySites = useMySites();
  const [chosenId, setChosenId] = useState<string>();
  const sites = mySites.data?.items ?? [];
  const chosen = sites.find(({ id }) => id === chosenId);
  const clock = useClock(whereabouts, sites, chosen);
  const isIn = attendance?.status === 'open';
  const label = isIn ? 'Clock out' : 'Clock in';
  const hasSettled = useHasSettled(label, { atFirst: true });

  const choice = mySites.data ? (
    <SiteChoice sites={sites} fix={whereabouts.fix} chosen={chosen} onChoose={setChosenId} />
  ) : (
    <SectionLoading source={mySites} subject="Your sites" />
  );
  const header = (
    <>
      <Clock />
      <Stack>
        <LocationLine whereabouts={whereabouts} purpose="to confirm that you are on site" />
        {isIn ? (
          <Card>
            <ClockState record={attendance} />
          </Card>
        ) : (
          choice
        )}
      </Stack>
      <PendingCorrections />
      <Section title={`Last ${HISTORY_DAYS} days`}>
        {sites.length > 0 && (
          <Button
            look="plain"
            icon="add"
            label="Add a missed day"
            onPress={() => navigation.navigate('MissedDay')}
          />
        )}
      </Section>
    </>
  );
  return (
    <ListPage
      source={useAttendanceHistory()}
      keyOf={({ id }) => id}
      row={(record) => <ShiftRow record={record} />}
      header={header}
      initialRowCount={4}
      empty={{ icon: 'time-outline', title: 'No days yet', hint: 'Each day that you clock in shows here.' }}
      footer={
        <TaskButton
          task={clock}
          label={label}
          icon={isIn ? 'exit-outline' : 'enter-outline'}
          disabled={!hasSettled || (!isIn && sites.length === 0)}
          whenOffline="You are offline. Clocking in or out needs a signal."
        />
      }
    />
  );
}
