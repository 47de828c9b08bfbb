import { ADMIN_SCREENS } from './admin';
import { APPROVER_SCREENS } from './approver';
import { STAFF_SCREENS } from './staff';
import type { ScreenEntry } from './types';

/** The server time at which the demo company must be seeded, since some `readyText` values hold dates. */
export const CATALOGUE_NOW = '2027-02-01T09:00:00+08:00';

/** Every screen of the signed-in app, with the data of `prepareScreenData`. */
export const CATALOGUE: ScreenEntry[] = [...STAFF_SCREENS, ...APPROVER_SCREENS, ...ADMIN_SCREENS];

export function formatEntryName({ screen, variant }: ScreenEntry): string {
  return variant ? `${screen} (${variant})` : screen;
}
