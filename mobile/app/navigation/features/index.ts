import type { User } from '@lanyard/core/api/home';
import { ADMIN } from '@lanyard/core/api/route';
import { hasRole } from '@lanyard/core/rules/people';
import { TILE_SECTIONS, type Feature, type Screen, type Tile } from '../screens';
import { admin } from './admin';
import { approvals } from './approvals';
import { attendance } from './attendance';
import { claims } from './claims';
import { finance } from './finance';
import { imports } from './imports';
import { leads } from './leads';
import { leave } from './leave';
import { medical } from './medical';
import { overtime } from './overtime';
import { team } from './team';
import { wallet } from './wallet';

/** In the order of their tiles and rows. */
const FEATURES: Feature[] = [
  attendance,
  claims,
  wallet,
  leave,
  overtime,
  medical,
  leads,
  approvals,
  team,
  finance,
  admin,
  imports,
];

export const FEATURE_SCREENS: Feature['screens'] = Object.assign(
  {},
  ...FEATURES.map(({ screens }) => screens),
);
export const SETTINGS_ROWS = FEATURES.flatMap(({ settings = [] }) => settings);

/** The screen that lists those rows, and so cannot be a feature's own. */
export const ADMIN_SETTINGS = { path: 'admin', title: 'Admin settings', roles: ADMIN };

export function mayOpen(user: User, screen?: Pick<Screen, 'roles'>): boolean {
  return !screen?.roles || hasRole(user, ...screen.roles);
}

export function tilesFor(user: User): { title: string; tiles: Tile[] }[] {
  const open = FEATURES.flatMap(({ tiles = [] }) => tiles).filter(({ screen }) =>
    mayOpen(user, screen === 'AdminSettings' ? ADMIN_SETTINGS : FEATURE_SCREENS[screen]),
  );
  return TILE_SECTIONS.map((title) => ({
    title,
    tiles: open.filter(({ section }) => section === title),
  })).filter(({ tiles }) => tiles.length > 0);
}
