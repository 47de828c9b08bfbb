/** Integer totals (cents, minutes or days) by employee number. A total of 0 has no key. */
type Totals = Record<string, number>;

interface LedgerEntry {
  employeeNo: string;
  quantity: number;
}

export function sumByEmployee(entries: LedgerEntry[]): Totals {
  const totals: Totals = {};
  for (const { employeeNo, quantity } of entries) totals[employeeNo] = (totals[employeeNo] ?? 0) + quantity;
  return Object.fromEntries(Object.entries(totals).filter(([, total]) => total !== 0));
}

export function negateEntries(entries: LedgerEntry[]) {
  return entries.map(({ employeeNo, quantity }) => ({ employeeNo, quantity: -quantity }));
}

/** Sums `column` over the rows of an export. */
export function sumColumn(
  rows: Record<string, string>[],
  column: string,
  parseCell: (cell: string) => number,
) {
  return sumByEmployee(
    rows.map((row) => ({ employeeNo: row['Employee number'], quantity: parseCell(row[column]) })),
  );
}

// These two do not use core/rules/money, so that a fault there cannot cancel out.

export function parseCents(amount: string) {
  return Math.round(Number(amount) * 100);
}

export function formatCents(cents: number) {
  return (cents / 100).toFixed(2);
}

/** The test's own record of what it submitted and decided. No value in it comes from a response. */
export function createLedger() {
  return {
    attendanceMinutes: [] as LedgerEntry[],
    overtimeMinutes: [] as LedgerEntry[],
    leaveDays: [] as LedgerEntry[],
    creditCents: [] as LedgerEntry[],
    withdrawalCents: [] as LedgerEntry[],
    medicalCents: [] as LedgerEntry[],
  };
}

export type Ledger = ReturnType<typeof createLedger>;
