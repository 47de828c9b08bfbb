import type { ImportRow, Remark } from '@lanyard/core/api/imports';
import { AUDIT_FIELDS } from '@lanyard/core/rules/audit';
import type { Outcome } from '@lanyard/core/rules/imports';
import type { Refusal } from '@lanyard/core/rules/refusal';
import type { z } from 'zod';
import type { StaffCall } from '../../platform/call';
import type { Change } from '../audit/log';
import type { Planned } from '../audit/plan';

export interface Column<Value = unknown> {
  heading: string;
  /** Other headings that it goes by. Of several in one file, the earliest here is read. */
  also?: string[];
  /** Headings that are read even where the file has the template's own. */
  rather?: string[];
  /** The cell's schema, or a factory for it if parsing depends on the other `rows` of the file. */
  cell: z.ZodType<Value> | ((rows: Line['cells'][]) => z.ZodType<Value>);
}

/** One row of data. A blank cell is in neither `cells` nor `fields`, and a refused one is only in `cells`. */
export interface Line<Fields = object> {
  row: number | null;
  cells: Record<string, string | undefined>;
  fields: Partial<Fields>;
  refusals: Refusal[];
}

/** What a line would do. Any refusal, here or on the line, takes the place of all but being left out. */
export interface Verdict extends Pick<ImportRow, 'warning' | 'date'> {
  line: Line;
  subject?: string;
  outcome: Outcome;
  remarks?: Remark[];
  refusals?: Refusal[];
}

export interface Plan {
  verdicts: Verdict[];
  warnings?: string[];
  save(): Promise<unknown>;
}

/** How one kind of record describes itself to the import. */
export interface Importer<Fields = Record<string, unknown>> {
  columns: { [Field in keyof Fields]: Column<Fields[Field]> };
  /** The file must have one column of each list. */
  needs: string[][];
  /** The rows that the template starts with, under its headings. */
  template?(call: StaffCall): Promise<Record<string, string | number | null>[]>;
  plan(call: StaffCall, lines: Line<Fields>[]): Promise<Plan>;
}

export function leftOut(line: Line, message: string): Verdict {
  return { line, outcome: 'skipped', remarks: [{ message }] };
}

export function refusedFor(line: Line, ...refusals: Refusal[]): Verdict {
  return { line, outcome: 'refused', refusals };
}

export function outcomeOf(isKnown: boolean, isChange: boolean): Outcome {
  if (!isChange) return 'unchanged';
  return isKnown ? 'changed' : 'added';
}

export function sayChange(was: string | number | null | undefined, became: string | number | null): string {
  return was === null || was === undefined ? `${became}` : `${was} → ${became}`;
}

export function verdictOn(line: Line, { before, changes, refusals }: Planned<unknown>): Verdict {
  const remarkOn = ({ field, was, became }: Change): Remark => ({
    column: field === 'site' ? undefined : AUDIT_FIELDS[field === 'added' ? 'email' : field],
    message: sayChange(before ? was : null, became),
  });
  return { line, outcome: outcomeOf(!!before, changes.length > 0), remarks: changes.map(remarkOn), refusals };
}

/** A plan answers in the order in which it was asked. */
export function paired<Asked, Answer>(
  asked: readonly Asked[],
  answers: readonly Answer[],
): [Asked, Answer][] {
  return asked.map((one, index) => [one, answers[index] as Answer]);
}
