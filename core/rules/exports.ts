import { monthStart, shiftDay, yearOf, type Day } from './calendar';
import { hasRole, type Role } from './people';
import { FORBIDDEN, refuse, type Refusal } from './refusal';
import { sayDay } from './wording';

export const EXPORT_KINDS = ['attendance', 'overtime', 'leave', 'claims', 'payouts', 'wallets'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const EXPORTERS = ['finance', 'admin'] as const;

export const EXPORTS: Record<ExportKind, { name: string; roles: readonly Role[] }> = {
  attendance: { name: 'Attendance', roles: EXPORTERS },
  overtime: { name: 'Overtime', roles: EXPORTERS },
  leave: { name: 'Leave', roles: EXPORTERS },
  claims: { name: 'Claims', roles: ['finance'] },
  payouts: { name: 'Payouts', roles: ['finance'] },
  wallets: { name: 'Wallets', roles: ['finance'] },
};

/** Both days are inside it. */
export interface Period {
  from: Day;
  to: Day;
}

export function checkExporter(kind: ExportKind, person: { roles: readonly Role[] }): Refusal | null {
  return hasRole(person, ...EXPORTS[kind].roles) ? null : FORBIDDEN;
}

export function checkPeriod({ from, to }: Period): Refusal | null {
  return to >= from ? null : refuse('ends_before_start', `Choose ${sayDay(from)} or later`, 'to');
}

export function exportFileName(kind: ExportKind, { from, to }: Period): string {
  return `${kind}-${from}-to-${to}.csv`;
}

export function usualPeriods(today: Day): Record<'Last month' | 'This month' | 'Last year', Period> {
  const lastMonthEnd = shiftDay(monthStart(today), -1);
  const year = yearOf(today);
  return {
    'Last month': { from: monthStart(lastMonthEnd), to: lastMonthEnd },
    'This month': { from: monthStart(today), to: today },
    'Last year': { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  };
}
