import type { PersonBalance } from '@lanyard/core/api/leave-admin';
import { daysLeft, sayCarried } from '@lanyard/core/rules/leave';
import { sayCount } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Avatar } from '@/components/common/Avatar';
import { Chips } from '@/components/common/Chips';
import { Stack } from '@/components/common/Layout';
import { ListPage } from '@/components/common/ListPage';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { SearchBox } from '@/components/form/SearchBox';
import { ImportRow } from '@/components/leave/ImportRow';
import { NotListed } from '@/components/leave/NotListed';
import { YearSwitcher } from '@/components/leave/YearSwitcher';
import { useLeaveTypes, useThisYear } from '@/hooks/leave';
import { usePages } from '@/hooks/server';

export function EntitlementsScreen(): ReactElement {
  const types = useLeaveTypes();
  const screens = useScreens();
  const [year, setYear] = useState(useThisYear());
  // Until a type is selected the server defaults to the first, so both requests run in parallel.
  const [selectedTypeId, setSelectedTypeId] = useState<string>();
  const [q, search] = useState('');
  const entitlements = usePages(
    'listEntitlements',
    { query: { leaveTypeId: selectedTypeId, year, q } },
    { keepLast: true, stored: !q },
  );
  const leaveTypeId = selectedTypeId ?? types.items[0]?.id;
  if (!leaveTypeId) return <NotListed source={types} />;

  return (
    <ListPage
      width="full"
      source={entitlements}
      keyOf={({ userId }) => userId}
      row={(balance) => <PersonRow balance={balance} />}
      header={
        <Stack gap={8}>
          <ImportRow kind="entitlements" hint="Days entitled and already taken" />
          <YearSwitcher title="Days per person" year={year} onChange={setYear} />
          <Chips
            oneLine
            label="Leave type"
            options={types.options}
            value={leaveTypeId}
            onChange={setSelectedTypeId}
          />
          <SearchBox label="Search people" onSearch={search} />
        </Stack>
      }
      empty={{
        icon: 'people-outline',
        title: 'Nobody matches',
        hint: 'Search by name, e-mail or employee number.',
      }}
      create={{
        label: 'Set for everyone',
        icon: 'people-outline',
        onPress: () => screens.navigate('SetEntitlement', { year: String(year), leaveTypeId }),
      }}
    />
  );
}

function PersonRow({ balance }: { balance: PersonBalance }): ReactElement {
  const screens = useScreens();
  const { userId, leaveTypeId, year, displayName, email, grantedDays, entitledDays, usedDays, pendingDays } =
    balance;
  return (
    <Row
      leading={<Avatar name={displayName} />}
      title={displayName}
      lines={[email, sayCarried(balance)]}
      columns={{
        Used: sayCount(usedDays, 'day'),
        Pending: sayCount(pendingDays, 'day'),
        Left: sayCount(daysLeft(balance), 'day'),
      }}
      narrowLines={[
        entitledDays > 0 && `${usedDays} used · ${pendingDays} pending · ${daysLeft(balance)} left`,
      ]}
      figure={grantedDays === null ? undefined : sayCount(grantedDays, 'day')}
      trailing={grantedDays === null && <Pill label="Not set" tone="pending" />}
      onPress={() => screens.navigate('SetEntitlement', { year: String(year), leaveTypeId, userId })}
    />
  );
}
