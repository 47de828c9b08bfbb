import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SETTINGS_ROWS } from '@/app/navigation/features';
import { SETTINGS_GROUPS, useScreens } from '@/app/navigation/screens';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Well } from '@/components/common/Well';

export function AdminSettingsScreen(): ReactElement {
  const screens = useScreens();
  return (
    <Page>
      {SETTINGS_GROUPS.map((title) => (
        <Section key={title} title={title}>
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
      ))}
    </Page>
  );
}
