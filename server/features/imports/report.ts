import type { ImportReport, ImportRow, Remark } from '@lanyard/core/api/imports';
import { OUTCOMES, type Outcome } from '@lanyard/core/rules/imports';
import { refuse, type Refusal } from '@lanyard/core/rules/refusal';
import { sayCount } from '@lanyard/core/rules/wording';
import { clipped } from './cells';
import type { Importer, Plan, Verdict } from './importer';
import type { Table } from './table';

const ROWS_OF_EACH_OUTCOME = 100;
const MOST_UNUSED_COLUMNS = 30;

type HeadingOf = (field: string) => string | undefined;

function settled({ outcome, line, refusals = [] }: Verdict): Outcome {
  return outcome !== 'skipped' && line.refusals.length + refusals.length > 0 ? 'refused' : outcome;
}

/** One for each column. A cell that could not be read is also missing from the plan, which need not be said. */
function faultsOf({ line, refusals = [] }: Verdict, headingOf: HeadingOf): Remark[] {
  const faults = new Map<string, Remark>();
  for (const { message, fields = {} } of [...line.refusals, ...refusals]) {
    const [field = ''] = Object.keys(fields);
    const cell = line.cells[field];
    if (!faults.has(field))
      faults.set(field, { column: headingOf(field), cell: cell && clipped(cell), message });
  }
  return [...faults.values()];
}

function rowOf(verdict: Verdict, headingOf: HeadingOf): ImportRow {
  const {
    line: { row, cells },
    remarks = [],
    warning,
    date,
  } = verdict;
  const outcome = settled(verdict);
  const subject = clipped(verdict.subject || cells.displayName || cells.name || cells.email || 'No name');
  return outcome === 'refused'
    ? { row, outcome, subject, remarks: faultsOf(verdict, headingOf) }
    : { row, outcome, subject, remarks, warning, date };
}

export function reportOn(
  { verdicts, warnings = [] }: Plan,
  table: Table,
  { columns }: Importer,
): ImportReport {
  const headingOf: HeadingOf = (field) => table.headings?.[field] ?? columns[field]?.heading;
  const warnedFirst = verdicts.toSorted(
    (one, other) =>
      Number(!one.warning) - Number(!other.warning) || Number(one.line.row) - Number(other.line.row),
  );
  const groups = OUTCOMES.map(
    (outcome) => [outcome, warnedFirst.filter((one) => settled(one) === outcome)] as const,
  );
  return {
    saved: false,
    counts: Object.fromEntries(
      groups.map(([outcome, { length }]) => [outcome, length]),
    ) as ImportReport['counts'],
    warnings: [...(table.warnings ?? []), ...warnings],
    unusedColumns: table.unusedColumns?.slice(0, MOST_UNUSED_COLUMNS) ?? [],
    rows: groups
      .flatMap(([, group]) => group.filter(({ date }, place) => date || place < ROWS_OF_EACH_OUTCOME))
      .map((verdict) => rowOf(verdict, headingOf)),
  };
}

export function checkNothingRefused({ counts, rows: [first] }: ImportReport): Refusal | null {
  if (first?.outcome !== 'refused') return null;
  const [fault] = first.remarks;
  const place = [first.row ? `Row ${first.row}` : first.subject, fault?.column].filter(Boolean).join(', ');
  return refuse(
    'rows_refused',
    `Nothing was saved, because ${sayCount(counts.refused, 'row is', 'rows are')} refused. ${place}: ${fault?.message}`,
    'file',
  );
}
