import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { themed, usePalette } from '@/theme';
import { TABS } from './tabs';

const BAR = 56;
const NOTCH = { half: 60, depth: 38 };
const DISC = 52;
/** How far the disc stands above the bar. */
const RISE = 20;
const SLIDE_MS = 350;

/** A strip twice as wide as the screen with the notch in its middle, so that sliding it redraws nothing. */
function strip(width: number): string {
  const { half, depth } = NOTCH;
  const notch = `c${half * 0.55} 0 ${half * 0.35} ${depth} ${half} ${depth}s${half * 0.45} ${-depth} ${half} ${-depth}`;
  return `M0 0h${width - half}${notch}H${2 * width}V${BAR + 1}H0Z`;
}

export function NotchedBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { brand, onBrand } = usePalette();
  const { width } = useWindowDimensions();
  const offset = (width * (state.index + 0.5)) / TABS.length - width;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: SLIDE_MS }) }],
  }));

  return (
    <View role="navigation" aria-label="Main" style={styles.frame}>
      <Animated.View style={[styles.slider, { width: 2 * width }, slide]}>
        <Svg width={2 * width} height={BAR + 1} aria-hidden>
          <Path d={strip(width)} fill={brand} />
        </Svg>
        <View style={[styles.disc, { left: width - DISC / 2 }]}>
          <Icon name={TABS[state.index]?.icon ?? 'home'} size={26} color={onBrand} />
        </View>
      </Animated.View>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }, index) => (
          <Pressable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={index === state.index}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            {index !== state.index && (
              <>
                <Icon name={icon} size={22} color={onBrand} />
                <Text variant="tile" maxFontSizeMultiplier={1.4} style={styles.label}>
                  {name}
                </Text>
              </>
            )}
          </Pressable>
        ))}
      </View>
      <View style={{ height: insets.bottom, backgroundColor: brand }} />
    </View>
  );
}

const useStyles = themed(({ brand, onBrand, page }) => ({
  frame: { paddingTop: RISE, overflow: 'hidden', backgroundColor: page },
  slider: { position: 'absolute', top: 0, paddingTop: RISE },
  disc: {
    position: 'absolute',
    top: 0,
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: brand,
  },
  tabs: { flexDirection: 'row', height: BAR },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  label: { color: onBrand },
}));
