import type { Finding } from '@lanyard/core/api/requests';
import { sightOf } from '@lanyard/core/rules/approval';
import type { Instant } from '@lanyard/core/rules/calendar';
import type { TargetType } from '@lanyard/core/rules/kinds';
import type { Status } from '@lanyard/core/rules/statuses';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { StaffCall } from '../../platform/call';
import { prepare, type Slots } from '../../platform/database/prepare';
import { standingOf, type Involved } from './standing';

interface Description<Case> {
  /** The few words on the inbox row. */
  label: string;
  topic: Finding['topic'];
  /**
   * A query for each case of it, about the row of `requests` in scope. It runs for every row of an inbox
   * page, so it may only probe indexes. What it selects is worked out for the detail screen alone, where
   * cases come in the order of the first column.
   */
  find(now: Expression<Instant>): RawBuilder<Case>;
  say(found: Case, call: StaffCall): Pick<Finding, 'text'> & Partial<Pick<Finding, 'opens'>>;
  /** Said when there is no case, if that is worth knowing. */
  otherwise?: string;
}

/** Something about a request that needs a look, as the inbox marks it and as the detail screen says it. */
export interface Warning {
  /** Its label, or null when there is no case of it. */
  mark(now: Expression<Instant>): RawBuilder<string | null>;
  findings(call: StaffCall, requestId: string): Promise<Finding[]>;
}

const MOST_CASES_SAID = 8;

export function note(topic: Finding['topic'], text: string, opens: Finding['opens'] = null): Finding {
  return { topic, text, opens, needsLook: false };
}

export function defineWarning<Case>({ label, topic, find, say, otherwise }: Description<Case>): Warning {
  const cases = (now: Expression<Instant>): RawBuilder<Case> => find(sql`${now}::timestamptz`);
  const selectCases = prepare(
    (_, { id, now }: Slots<{ id: string; now: Instant }>) => sql<Case & { caseCount: number }>`
      select found.*, count(*) over () as case_count
      from requests, lateral (${cases(now)}) found
      where requests.id = ${id}
      order by 1 limit ${sql.lit(MOST_CASES_SAID)}`,
  );

  return {
    // Not `exists`, which the planner may answer by hashing a whole table.
    mark: (now) => sql`(select ${sql.lit(label)} from (${cases(now)}) found limit 1)`,

    async findings(call, id) {
      const rows = await selectCases(call.db, { id, now: call.now });
      if (!rows[0]) return otherwise ? [note(topic, otherwise)] : [];

      const said = rows.map((row) => say(row, call));
      const unsaid = rows[0].caseCount - rows.length;
      if (unsaid > 0) said.push({ text: `And ${unsaid} more like this.` });
      // Cases that the approver may not see all read alike.
      const distinct = new Map(said.map((sentence) => [sentence.opens?.id ?? sentence.text, sentence]));
      return [...distinct.values()].map(({ text, opens }) => ({
        ...note(topic, text, opens),
        needsLook: true,
      }));
    },
  };
}

/** Another request that a case points to, with what it takes to tell who may see it. */
export interface OtherRequest extends Involved {
  id: string;
  targetType: TargetType;
  status: Status;
  ownerName: string;
}

/** The columns of `OtherRequest`, from a row of `requests` named `other`. */
export function otherRequest(now: Expression<Instant>): RawBuilder<unknown> {
  return sql`
    other.id, other.target_type, other.status, other.user_id, other.decided_by,
    (select display_name from users where users.id = other.user_id) as owner_name,
    (select manager_id from reporting_lines(${now}::date) line where line.user_id = other.user_id) as manager_id`;
}

export function maySee(call: StaffCall, other: OtherRequest): boolean {
  return sightOf(other, standingOf(call, other)) === 'full';
}
