import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SETTINGS_ROWS } from '@/app/navigation/features';
import { SETTINGS_GROUPS, useScreens } from '@/app/navigation/screens';
import { Split, Stack } from '@/components/common/Layout';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Well } from '@/components/common/Well';
import { useIsWide } from '@/hooks/layout';
import { SECTION_GAP } from '@/theme/metrics';

const LEFT_COLUMN_GROUP_COUNT = 2;

export function AdminSettingsScreen(): ReactElement {
  const sections = SETTINGS_GROUPS.map((title) => <SettingsSection key={title} title={title} />);
  if (!useIsWide()) return <Page>{sections}</Page>;
  return (
    <Page width="full">
      <Split gap={SECTION_GAP}>
        <Stack gap={SECTION_GAP}>{sections.slice(0, LEFT_COLUMN_GROUP_COUNT)}</Stack>
        <Stack gap={SECTION_GAP}>{sections.slice(LEFT_COLUMN_GROUP_COUNT)}</Stack>
      </Split>
    </Page>
  );
}

function SettingsSection({ title }: { title: string }): ReactElement {
  const screens = useScreens();
  return (
    <Section title={title}>
      {SETTINGS_ROWS.filter(({ group }) => group === title).map(({ label, hint, emblem, screen }) => (
        <Row
          key={screen}
          leading={<Well {...emblem} size={40} />}
          title={label}
          lines={[hint]}
          onPress={() => screens.dispatch(CommonActions.navigate(screen))}
        />
      ))}
    </Section>
  );
}
