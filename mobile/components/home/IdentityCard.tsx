import { ROLE_NAMES } from '@lanyard/core/rules/people';
import type { ReactElement, ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Inline, Stack } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { useHome } from '@/hooks/home';
import { useHasLargeText } from '@/hooks/layout';

export function IdentityCard({ children }: { children: ReactNode }): ReactElement {
  const { user, managerName } = useHome();
  const hasLargeText = useHasLargeText();
  const roles = user.roles.filter((role) => role !== 'staff').map((role) => ROLE_NAMES[role]);
  const standing = [roles.join(', ') || ROLE_NAMES.staff, user.employeeNo && `No.\u00A0${user.employeeNo}`];
  return (
    <Card>
      <Inline>
        {!hasLargeText && <Avatar name={user.displayName} size={60} />}
        <Stack grow gap={1}>
          <Text variant="section">{user.displayName}</Text>
          <Text variant="caption" ink="muted">
            {standing.filter(Boolean).join(' · ')}
          </Text>
          {managerName !== null && <Text variant="caption" ink="muted">{`Manager: ${managerName}`}</Text>}
        </Stack>
      </Inline>
      <Divider />
      {children}
    </Card>
  );
}
