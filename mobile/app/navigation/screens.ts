import type { Home } from '@lanyard/core/api/home';
import type { Role } from '@lanyard/core/rules/people';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Emblem } from '@/components/common/Well';

export type TabParams = Record<'Home' | 'Requests' | 'Profile', undefined>;

/** Each screen's name and parameters. A feature adds its own, beside its entry in `features/`. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParams>;
  AdminSettings: undefined;
}

export type ScreenName = keyof ScreenParams;
export type FeatureScreenName = Exclude<ScreenName, 'Tabs'>;
export type StackParams = { [Name in ScreenName]: ScreenParams[Name] };
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;

/** A screen's metadata. Its component is registered in `FeatureScreen.tsx`, outside the entry bundle. */
export interface Screen {
  /** Its address in a browser and in a deep link. */
  path: string;
  title: string;
  /** Left out, it is open to all staff. */
  roles?: readonly Role[];
}

/** A way into a screen. It shows for those whose roles open that screen. */
interface Entrance {
  label: string;
  emblem: Emblem;
  screen: { [Name in ScreenName]: undefined extends ScreenParams[Name] ? Name : never }[ScreenName];
}

/** Role sections come first, so that their counts are visible without scrolling. */
export const TILE_SECTIONS = ['Team', 'Company', 'My work'] as const;
export const SETTINGS_GROUPS = [
  'Getting started',
  'People and places',
  'Leave',
  'Policy',
  'Records',
] as const;

export interface Tile extends Entrance {
  section: (typeof TILE_SECTIONS)[number];
  count?: (home: Home) => number;
}

export interface SettingsRow extends Entrance {
  group: (typeof SETTINGS_GROUPS)[number];
  hint: string;
}

/** What a feature adds to the app: screens, tiles on Home, and rows in Admin settings. */
export interface Feature {
  screens: Partial<Record<ScreenName, Screen>>;
  tiles?: Tile[];
  settings?: SettingsRow[];
}

export function useScreens(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}

/** Leaves the screen, unless the person has already left it while its work was under way. */
export function useGoBack(): () => void {
  const screens = useScreens();
  return () => screens.isFocused() && screens.goBack();
}
