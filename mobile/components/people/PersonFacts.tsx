import type { PersonWithSites } from '@lanyard/core/api/people';
import { sayRoles } from '@lanyard/core/rules/people';
import { sayBank } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { FactRow } from '@/components/common/FactRow';
import { Inline, Stack } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { sayNames } from '@/utils/names';

const NONE = 'None on file';

export function PersonFacts({ person }: { person: PersonWithSites }): ReactElement {
  const { displayName, roles, employeeNo, bankLast4, sites } = person;
  return (
    <Card>
      <Inline>
        <Avatar name={displayName} size={60} />
        <Stack grow gap={1}>
          <Text variant="section">{displayName}</Text>
          <Text ink="muted">{sayRoles(roles) + (employeeNo ? ` · No. ${employeeNo}` : '')}</Text>
        </Stack>
      </Inline>
      <Divider />
      <FactRow icon="mail-outline" label="Work e-mail" value={person.email} />
      <FactRow icon="call-outline" label="Mobile phone" value={person.phone ?? NONE} />
      <FactRow icon="person-outline" label="Manager" value={person.managerName ?? NONE} />
      <FactRow
        icon="location-outline"
        label="Sites"
        value={sayNames(sites.map(({ name }) => name)) || 'Only sites open to all staff'}
      />
      <FactRow icon="card-outline" label="Bank account" value={bankLast4 ? sayBank(bankLast4) : NONE} />
    </Card>
  );
}
