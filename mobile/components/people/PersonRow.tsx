import type { Person } from '@lanyard/core/api/people';
import { sayRoles } from '@lanyard/core/rules/people';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/common/Avatar';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';

/** Why an active person cannot sign in, or null. Deactivated people have a tab of their own. */
function renderAccessPill({ active, lockedUntil, phone }: Person): ReactElement | null {
  if (!active) return null;
  if (lockedUntil) return <Pill tone="bad" icon="lock-closed" label="Locked" />;
  return phone ? null : <Pill tone="pending" label="No phone" />;
}

export function PersonRow({ person, onPress }: { person: Person; onPress: () => void }): ReactElement {
  const { displayName, email, roles, managerName, phone } = person;
  return (
    <Row
      leading={<Avatar name={displayName} />}
      title={displayName}
      lines={[email]}
      columns={{ Roles: sayRoles(roles), Manager: managerName ?? 'None', Phone: phone ?? 'None' }}
      narrowLines={[sayRoles(roles)]}
      trailing={renderAccessPill(person)}
      onPress={onPress}
    />
  );
}
