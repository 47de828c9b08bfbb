import { HISTORY_DAYS } from '@lanyard/core/rules/attendance';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/screens';
import { ShiftRow } from '@/components/attendance/ShiftRow';
import { Avatar } from '@/components/common/Avatar';
import { column } from '@/components/common/Frame';
import { Inline } from '@/components/common/Layout';
import { ListPage } from '@/components/common/ListPage';
import { Heading } from '@/components/common/Section';
import { Tabs } from '@/components/common/Tabs';
import { Text } from '@/components/common/Text';
import { ReviewList } from '@/components/team/ReviewList';
import { TeamCalendar } from '@/components/team/TeamCalendar';
import { TeamToday } from '@/components/team/TeamToday';
import { useMemberHistory } from '@/hooks/team';

const VIEWS = [
  { value: 'today', label: 'Today', Content: TeamToday },
  { value: 'calendar', label: 'Calendar', Content: TeamCalendar },
  { value: 'review', label: 'To review', Content: ReviewList },
] as const;

export function TeamScreen({ route, navigation }: ScreenProps<'Team'>): ReactElement {
  const { value, Content } = VIEWS.find((view) => view.value === route.params?.view) ?? VIEWS[0];
  return (
    <>
      <View style={column()}>
        <Tabs
          label="View"
          options={VIEWS}
          value={value}
          onChange={(view) => navigation.setParams({ view })}
        />
      </View>
      <Content />
    </>
  );
}

export function TeamMemberScreen({ route }: ScreenProps<'TeamMember'>): ReactElement {
  const history = useMemberHistory(route.params.id);
  const member = history.data;
  return (
    <ListPage
      source={history}
      keyOf={({ id }) => id}
      row={(record) => <ShiftRow record={record} />}
      header={
        member && (
          <>
            <Inline>
              <Avatar name={member.displayName} size={52} />
              <Text variant="title">{member.displayName}</Text>
            </Inline>
            <Heading>{`Last ${HISTORY_DAYS} days`}</Heading>
          </>
        )
      }
      empty={{ icon: 'time-outline', title: 'No days yet', hint: 'Each day that they clock in shows here.' }}
    />
  );
}
