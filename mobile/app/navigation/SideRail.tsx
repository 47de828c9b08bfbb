import { CommonActions } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { Mark } from '@/components/auth/Mark';
import { Icon, type IconName } from '@/components/common/Icon';
import { Inline } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { useHome } from '@/hooks/home';
import { themed, usePalette } from '@/theme';
import { RADIUS, TOUCH } from '@/theme/metrics';
import { tilesFor } from './features';
import { useScreens } from './screens';
import { TABS } from './tabs';

/** Stands in for the tab bar in a wide browser, where it has room for Home's tiles too. */
export function SideRail({ current }: { current?: string }): ReactElement {
  const styles = useStyles();
  const { brand, accent } = usePalette();
  const screens = useScreens();

  const link = (name: string, label: string, icon: IconName, go: CommonActions.Action): ReactElement => (
    <Pressable
      key={name}
      role="button"
      aria-current={name === current && 'page'}
      onPress={() => screens.dispatch(go)}
      style={({ pressed }) => [styles.link, (pressed || name === current) && styles.current]}
    >
      <Icon name={icon} color={name === current ? accent : undefined} />
      <Text variant="strong" ink={name === current ? 'accent' : 'text'}>
        {label}
      </Text>
    </Pressable>
  );

  return (
    <ScrollView role="navigation" aria-label="Main" style={styles.rail} contentContainerStyle={styles.links}>
      <Inline gap={6} style={styles.brand}>
        <Mark size={30} color={brand} />
        <Text variant="title">Lanyard</Text>
      </Inline>
      {TABS.map(({ name, icon }) =>
        link(name, name, icon, CommonActions.navigate('Tabs', { screen: name }, { pop: true })),
      )}
      {tilesFor(useHome().user).map(({ title, tiles }) => (
        <Fragment key={title}>
          <Text variant="capitals" ink="muted" style={styles.section}>
            {title}
          </Text>
          {tiles.map(({ screen, label, emblem }) =>
            link(screen, label, emblem.icon, CommonActions.navigate(screen, undefined, { pop: true })),
          )}
        </Fragment>
      ))}
    </ScrollView>
  );
}

const useStyles = themed(({ border, card, field }) => ({
  rail: {
    flexGrow: 0,
    flexShrink: 0,
    width: 220,
    borderRightWidth: 1,
    borderColor: border,
    backgroundColor: card,
  },
  links: { padding: 8 },
  brand: { height: TOUCH, marginBottom: 8, paddingHorizontal: 6 },
  section: { paddingHorizontal: 12, paddingTop: 16, paddingBottom: 4 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
  },
  current: { backgroundColor: field },
}));
