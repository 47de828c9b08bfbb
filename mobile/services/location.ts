import type { Fix } from '@lanyard/core/rules/geofence';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { TIMEOUT_MS } from '@/constants/timing';

export type LocationProblem = 'denied' | 'approximate' | 'off' | 'no-fix';
export type Located = { fix: Fix; problem?: undefined } | { fix?: undefined; problem: LocationProblem };

export interface LocationService {
  /** A fresh fix. Asks for permission if it has never been asked. */
  locate(): Promise<Located>;
  /** Left out where no link can lead to the setting, as in a browser. */
  openSettings?(problem: LocationProblem): Promise<void>;
}

// Without `maximumAge`, a browser gives its first fix for ever. Android's own settings dialog would bring
// the app forward again, and so be asked for again.
const FRESH_AND_EXACT = { accuracy: Location.Accuracy.High, maximumAge: 0, mayShowUserSettingsDialog: false };

async function obstacle(): Promise<LocationProblem | null> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  let permission = await Location.getForegroundPermissionsAsync();
  if (permission.status === 'undetermined') permission = await Location.requestForegroundPermissionsAsync();
  if (permission.status !== 'granted') return 'denied';
  return permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse'
    ? 'approximate'
    : null;
}

function readFix(): Promise<Located> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, TIMEOUT_MS);
    Location.getCurrentPositionAsync(FRESH_AND_EXACT)
      .then(
        ({ coords, mocked }) =>
          resolve({
            fix: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked },
          }),
        reject,
      )
      .finally(() => clearTimeout(timer));
  });
}

function openSettings(problem: LocationProblem): Promise<void> {
  const isSystemSwitch = problem === 'off' && Platform.OS === 'android';
  return isSystemSwitch
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

export const deviceLocation: LocationService = {
  locate: () =>
    obstacle()
      .then((problem) => (problem ? { problem } : readFix()))
      .catch(() => ({ problem: 'no-fix' })),
  ...(Platform.OS !== 'web' && { openSettings }),
};
