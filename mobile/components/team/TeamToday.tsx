import { PRESENCES, type Member, type Presence } from '@lanyard/core/api/team';
import { dayOf, timeOf, type Day } from '@lanyard/core/rules/calendar';
import { sayDay } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreens } from '@/app/navigation/screens';
import { Marks } from '@/components/attendance/Marks';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Inline, Stack } from '@/components/common/Layout';
import { ListPage } from '@/components/common/ListPage';
import { Row } from '@/components/common/Row';
import { Heading } from '@/components/common/Section';
import { useToday } from '@/hooks/home';
import { useTeamToday } from '@/hooks/team';

const PRESENCE_NAMES: Record<Presence, string> = { onSite: 'On site', onLeave: 'Off today', notIn: 'Not in' };

function groupOf({ siteName, presence }: Member): string {
  return siteName ?? PRESENCE_NAMES[presence];
}

/** The team by site, then those who are off, then the rest. */
export function TeamToday(): ReactElement {
  const team = useTeamToday();
  const counts = team.items.length > 0 && team.data?.counts;
  return (
    <ListPage
      source={team}
      keyOf={({ id }) => id}
      row={(member, index) => {
        const above = team.items[index - 1];
        return (
          <>
            {(!above || groupOf(above) !== groupOf(member)) && (
              <View style={styles.group}>
                <Heading>{groupOf(member)}</Heading>
              </View>
            )}
            <MemberRow member={member} />
          </>
        );
      }}
      header={
        counts && (
          <Card>
            <Inline wrap>
              {PRESENCES.map((presence) => (
                <Stack key={presence} style={styles.count}>
                  <Figure large label={PRESENCE_NAMES[presence]} value={String(counts[presence])} />
                </Stack>
              ))}
            </Inline>
          </Card>
        )
      }
      empty={{
        icon: 'people-outline',
        title: 'Nobody reports to you today',
        hint: 'Your administrator names each person’s manager. While an acting manager stands in for you, your team shows for them.',
      }}
    />
  );
}

function sayLeave({ leaveEndDate, halfDay }: Member, today: Day): string | null {
  if (!leaveEndDate) return null;
  if (halfDay) return 'On leave for half the day';
  return leaveEndDate === today ? 'On leave today' : `On leave until ${sayDay(leaveEndDate)}`;
}

function MemberRow({ member }: { member: Member }): ReactElement {
  const { id, displayName, clockInAt } = member;
  const screens = useScreens();
  const today = useToday();
  return (
    <Row
      leading={<Avatar name={displayName} />}
      title={displayName}
      lines={[
        clockInAt && `Since ${timeOf(clockInAt)}${dayOf(clockInAt) < today ? ' yesterday' : ''}`,
        sayLeave(member, today),
      ]}
      onPress={() => screens.navigate('TeamMember', { id })}
    >
      <Marks record={{ mocked: member.mocked, fromBrowser: member.fromBrowser }} />
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1 },
  group: { paddingTop: 14, paddingBottom: 10 },
});
