import type { Period } from '@lanyard/core/rules/exports';
import { sql, type RawBuilder } from 'kysely';

export type Sql = RawBuilder<unknown>;

/** What one export holds. PostgreSQL words every cell, so no amount passes through a float. */
export interface Sheet {
  /** All that follows FROM, up to the ordering. It names the user that each row is about `person`. */
  source: Sql;
  recordId: Sql;
  /** The cell under each heading, after those that say whose row it is. */
  columns: Record<string, Sql>;
  /** Orders one person's rows. */
  order: Sql;
}

function allColumns({ recordId, columns }: Sheet): Record<string, Sql> {
  return {
    'Record id': recordId,
    'Employee number': sql`person.employee_no`,
    Name: sql`person.display_name`,
    'E-mail': sql`person.email`,
    ...columns,
  };
}

export function headingsOf(sheet: Sheet): string[] {
  return Object.keys(allColumns(sheet));
}

/** Gives each row as one array of text, named `cells`. */
export function queryOf(sheet: Sheet): Sql {
  const cells = Object.values(allColumns(sheet)).map((cell) => sql`(${cell})::text`);
  return sql`
    select to_json(array[${sql.join(cells)}]) as cells
    from ${sheet.source}
    window persons_rows as (
      partition by person.display_name, person.id order by ${sheet.order}, ${sheet.recordId}
    )
    order by person.display_name, person.id, ${sheet.order}, ${sheet.recordId}`;
}

/** The midnights, in the company's zone, at which a period starts and ends. */
export function edgesOf({ from, to }: Period): { start: Sql; end: Sql } {
  return { start: sql`${from}::date::timestamptz`, end: sql`(${to}::date + 1)::timestamptz` };
}

export function timeCell(moment: Sql): Sql {
  return sql`to_char(${moment}, 'YYYY-MM-DD HH24:MI')`;
}

export function hoursCell(minutes: Sql): Sql {
  return sql`round((${minutes}) / 60.0, 2)`;
}

/**
 * Hours summed from minutes, since rounded hours do not add up. It is filled on a person's last row only,
 * so that summing the column counts nobody twice.
 */
export function totalHoursCell(minutes: Sql): Sql {
  const total = hoursCell(sql`sum(${minutes}) over persons_rows`);
  return sql`case when lead(person.id) over persons_rows is null then ${total} end`;
}

export function nameCell(userId: Sql): Sql {
  return sql`select display_name from users where users.id = ${userId}`;
}

export const DECISION_COLUMNS = {
  'Decision date': sql`requests.decided_at::date`,
  'Decided by': nameCell(sql`requests.decided_by`),
};
