import type { Person } from '@lanyard/core/api/people';
import { sayRoles } from '@lanyard/core/rules/people';
import type { ReactElement } from 'react';
import { ColumnsRow } from '@/components/admin/ColumnsRow';
import { Avatar } from '@/components/common/Avatar';
import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';

/** Why this person cannot sign in, if they cannot. */
function hindrance({ active, lockedUntil, phone }: Person): ReactElement | null {
  if (!active) return <Pill tone="neutral" label="Deactivated" />;
  if (lockedUntil) return <Pill tone="bad" icon="lock-closed" label="Locked" />;
  return phone ? null : <Pill tone="pending" label="No phone" />;
}

export function PersonRow({ person, onPress }: { person: Person; onPress: () => void }): ReactElement {
  const { displayName, email, roles, managerName, phone } = person;
  return (
    <ColumnsRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={email}
      columns={{ Roles: sayRoles(roles), Manager: managerName ?? 'None', Phone: phone ?? 'None' }}
      trailing={hindrance(person)}
      onPress={onPress}
    >
      <Text variant="caption" ink="muted">
        {sayRoles(roles)}
      </Text>
    </ColumnsRow>
  );
}
