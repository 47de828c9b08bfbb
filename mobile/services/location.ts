import type { Fix } from '@lanyard/core/rules/geofence';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { TIMEOUT_MS } from '@/constants/timing';
import { withTimeout } from '@/utils/timeout';

export type LocationProblem = 'denied' | 'approximate' | 'off' | 'no-fix';
export type Located = { fix: Fix; problem?: undefined } | { fix?: undefined; problem: LocationProblem };

export interface LocationService {
  /** A fresh fix. Requests the permission first if the system can still prompt for it. */
  locate(): Promise<Located>;
  /** Left out where no link can lead to the setting, as in a browser. */
  openSettings?(problem: LocationProblem): Promise<void>;
}

// Without `maximumAge`, a browser gives its first fix for ever. Android's own settings dialog would bring
// the app forward again, and so be asked for again.
const FRESH_AND_EXACT = { accuracy: Location.Accuracy.High, maximumAge: 0, mayShowUserSettingsDialog: false };

let hasRequestedPermission = false;

/**
 * Android reports an expired "Only this time" grant as `denied` with `canAskAgain`. That state prompts
 * once per process, because closing the prompt resumes the app, which calls `locate` again.
 */
async function ensurePermission(): Promise<Location.LocationPermissionResponse> {
  const permission = await Location.getForegroundPermissionsAsync();
  const canRequestAgain = permission.status === 'denied' && permission.canAskAgain && !hasRequestedPermission;
  if (permission.status !== 'undetermined' && !canRequestAgain) return permission;
  hasRequestedPermission = true;
  return Location.requestForegroundPermissionsAsync();
}

async function findProblem(): Promise<LocationProblem | null> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { status, ios, android } = await ensurePermission();
  if (status !== 'granted') return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : null;
}

async function readFix(): Promise<Located> {
  const { coords, mocked } = await withTimeout(Location.getCurrentPositionAsync(FRESH_AND_EXACT), TIMEOUT_MS);
  return { fix: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked } };
}

function openSettings(problem: LocationProblem): Promise<void> {
  const isSystemSwitch = problem === 'off' && Platform.OS === 'android';
  return isSystemSwitch
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

export const deviceLocation: LocationService = {
  locate: () =>
    findProblem()
      .then((problem) => (problem ? { problem } : readFix()))
      .catch(() => ({ problem: 'no-fix' })),
  ...(Platform.OS !== 'web' && { openSettings }),
};
