import type { Day } from '@lanyard/core/rules/calendar';

/** A date as `YYYY-MM-DD` or a time as `HH:mm`, and empty text when none is chosen. */
export interface MomentProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange: (value: string) => void;
  onBlur: () => void;
  isWrong: boolean;
  earliest?: Day;
  latest?: Day;
}

export const MOMENT_ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;
