import { ADMIN } from '@lanyard/core/api/route';
import type { ImportKind } from '@lanyard/core/rules/imports';
import type { Feature } from '../screens';

declare module '../screens' {
  interface ScreenParams {
    Import: { kind?: ImportKind } | undefined;
  }
}

export const imports: Feature = {
  screens: { Import: { path: 'admin/import', title: 'Import', roles: ADMIN } },
  settings: [
    {
      group: 'Getting started',
      label: 'Import',
      hint: 'Sites, people, entitlements and holidays from a file',
      screen: 'Import',
      emblem: { icon: 'cloud-upload', hue: 'blue' },
    },
  ],
};
