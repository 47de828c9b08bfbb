import type { Day } from '@lanyard/core/rules/calendar';
import { sql, type AliasedRawBuilder, type Expression } from 'kysely';

interface ReportingLine {
  userId: string;
  /** Who decides for that person on the day: their manager, or an acting manager. */
  managerId: string;
  actingForId: string | null;
}

/** A table to join, named `line`. Someone with no active manager has no row in it. */
export function reportingLines(day: Day | Expression<Day>): AliasedRawBuilder<ReportingLine, 'line'> {
  return sql<ReportingLine>`reporting_lines(${day}::date)`.as('line');
}
