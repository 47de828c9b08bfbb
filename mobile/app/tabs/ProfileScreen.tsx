import { sayBank } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { FactRow } from '@/components/common/FactRow';
import { Page } from '@/components/common/Page';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { IdentityCard } from '@/components/home/IdentityCard';
import { AppearanceCard } from '@/components/profile/AppearanceCard';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { useLoadedHome } from '@/hooks/home';

const NONE = 'None on file';

export function ProfileScreen(): ReactElement {
  const home = useLoadedHome();
  const { user, policy } = home.data;
  return (
    <Page source={home}>
      <Text variant="title" role="heading" aria-level={1}>
        Profile
      </Text>
      <IdentityCard>
        <FactRow icon="mail-outline" label="Work e-mail" value={user.email} />
        <FactRow icon="call-outline" label="Mobile phone" value={user.phone ?? NONE} />
        <FactRow
          icon="card-outline"
          label="Bank account"
          value={user.bankLast4 ? sayBank(user.bankLast4) : NONE}
        />
      </IdentityCard>
      <Section title="Appearance">
        <AppearanceCard />
      </Section>
      <Section title="Help">
        <Card>
          <FactRow
            icon="help-buoy-outline"
            label="IT support"
            value={
              policy.supportNote ||
              'For help, or to change your details, ask your administrator or IT support.'
            }
          />
        </Card>
      </Section>
      <SignOutButton look="danger" />
    </Page>
  );
}
