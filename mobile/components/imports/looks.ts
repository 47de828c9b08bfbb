import type { ImportKind, Outcome } from '@lanyard/core/rules/imports';
import { sayCount } from '@lanyard/core/rules/wording';
import type { Ink } from '@/components/common/Text';
import type { Emblem } from '@/components/common/Well';

interface ImportLook {
  label: string;
  one: string;
  emblem: Emblem;
  /** Which files it takes. */
  takes: string;
}

export const IMPORT_LOOKS: Record<ImportKind, ImportLook> = {
  sites: {
    label: 'Sites',
    one: 'site',
    emblem: { icon: 'location', hue: 'green' },
    takes: 'A CSV or Excel file with one row for each site. Import these before the people who work at them.',
  },
  people: {
    label: 'People',
    one: 'person',
    emblem: { icon: 'people', hue: 'blue' },
    takes:
      'A CSV or Excel file with one row for each person. A user export from Entra or Microsoft 365 loads as it is.',
  },
  entitlements: {
    label: 'Entitlements',
    one: 'entitlement',
    emblem: { icon: 'calendar', hue: 'teal' },
    takes:
      'A CSV or Excel file with one row for each person and leave type. The template already lists your people.',
  },
  holidays: {
    label: 'Holidays',
    one: 'holiday',
    emblem: { icon: 'sunny', hue: 'amber' },
    takes: 'A calendar (.ics), CSV or Excel file. You tick the days that your company takes off.',
  },
};

export const OUTCOME_LOOKS: Record<Outcome, { before: string; after: string; ink: Ink }> = {
  refused: { before: 'Refused', after: 'Refused', ink: 'bad' },
  skipped: { before: 'Left out', after: 'Left out', ink: 'pending' },
  changed: { before: 'To change', after: 'Changed', ink: 'text' },
  added: { before: 'To add', after: 'Added', ink: 'good' },
  unchanged: { before: 'Unchanged', after: 'Unchanged', ink: 'muted' },
};

/** 1 person, 300 people */
export function sayImported(count: number, kind: ImportKind): string {
  return sayCount(count, IMPORT_LOOKS[kind].one, kind);
}
