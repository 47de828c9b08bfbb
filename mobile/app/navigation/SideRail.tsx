import { CommonActions } from '@react-navigation/native';
import { Fragment, useEffect, useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Mark } from '@/components/auth/Mark';
import { CountBadge, formatBadgeLabel } from '@/components/common/CountBadge';
import { Icon, type IconName } from '@/components/common/Icon';
import { Inline } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { useHome } from '@/hooks/home';
import { themed, usePalette } from '@/theme';
import { RADIUS, TOUCH } from '@/theme/metrics';
import { ADMIN_SETTINGS, FEATURE_SCREENS, tilesFor } from './features';
import { useScreens, type ScreenName } from './screens';
import { TABS } from './tabs';

/** The first segment of a feature screen's path, which a list screen shares with its forms and details. */
function getRootSegment(screenName?: string): string | undefined {
  const screen = screenName === 'AdminSettings' ? ADMIN_SETTINGS : FEATURE_SCREENS[screenName as ScreenName];
  return screen?.path.split('/')[0];
}

/** Replaces the tab bar in the wide layout, and also lists Home's tiles. `current` is the focused screen. */
export function SideRail({ current }: { current?: string }): ReactElement {
  const styles = useStyles();
  const { brand } = usePalette();
  const screens = useScreens();

  // After each navigation the next Tab press reaches the screen's first control, not the remaining links.
  const endOfRail = useRef<View>(null);
  useEffect(() => endOfRail.current?.focus(), [current]);
  const home = useHome();

  return (
    <>
      <ScrollView
        role="navigation"
        aria-label="Main"
        style={styles.rail}
        contentContainerStyle={styles.links}
      >
        <Inline gap={6} style={styles.brand}>
          <Mark size={30} color={brand} />
          <Text variant="title">Lanyard</Text>
        </Inline>
        {TABS.map(({ name, icon }) => (
          <RailLink
            key={name}
            label={name}
            icon={icon}
            isCurrent={name === current}
            onPress={() => screens.navigate('Tabs', { screen: name }, { pop: true })}
          />
        ))}
        {tilesFor(home.user).map(({ title, tiles }) => (
          <Fragment key={title}>
            <Text variant="capitals" ink="muted" style={styles.section}>
              {title}
            </Text>
            {tiles.map(({ screen, label, emblem, count }) => (
              <RailLink
                key={screen}
                label={label}
                icon={emblem.icon}
                count={count?.(home)}
                isCurrent={getRootSegment(screen) === getRootSegment(current)}
                onPress={() => screens.dispatch(CommonActions.navigate(screen, undefined, { pop: true }))}
              />
            ))}
          </Fragment>
        ))}
      </ScrollView>
      <View ref={endOfRail} tabIndex={-1} style={styles.focusTarget} />
    </>
  );
}

interface RailLinkProps {
  label: string;
  icon: IconName;
  count?: number;
  isCurrent: boolean;
  onPress: () => void;
}

function RailLink({ label, icon, count = 0, isCurrent, onPress }: RailLinkProps): ReactElement {
  const styles = useStyles();
  const { accent } = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={formatBadgeLabel(label, count)}
      aria-current={isCurrent && 'page'}
      onPress={onPress}
      style={({ pressed }) => [styles.link, (pressed || isCurrent) && styles.current]}
    >
      <Icon name={icon} color={isCurrent ? accent : undefined} />
      <Text variant="strong" ink={isCurrent ? 'accent' : 'text'}>
        {label}
      </Text>
      <CountBadge count={count} style={styles.badge} />
    </Pressable>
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
  focusTarget: { outlineStyle: 'solid', outlineWidth: 0 },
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
  badge: { marginLeft: 'auto' },
  current: { backgroundColor: field },
}));
