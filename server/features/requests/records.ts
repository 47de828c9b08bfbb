import type { RequestBase } from '@lanyard/core/api/request-base';
import type { Standing } from '@lanyard/core/rules/approval';
import { TARGET_TYPES, type AnyRequest, type RequestOf, type TargetType } from '@lanyard/core/rules/kinds';
import { found } from '@lanyard/core/rules/refusal';
import { sql, type Compilable, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { StaffCall } from '../../platform/call';
import type { Database } from '../../platform/database/connection';
import { prepare, type Slots } from '../../platform/database/prepare';
import type { DB } from '../../platform/database/tables';
import { storedKind } from './kinds';
import { reportingLines } from './reporting';
import { standingOf } from './standing';

export const REQUEST_COLUMNS = [
  'requests.id',
  'requests.targetType',
  'requests.userId',
  'requests.status',
  'requests.version',
  'requests.amount',
  'requests.photoIds',
  'requests.createdAt',
  'requests.submittedAt',
  'requests.decidedAt',
  'requests.paidAt',
  'requests.paymentRunId',
] as const;

export const REQUESTER_NAME =
  sql<string>`(select display_name from users where users.id = requests.user_id)`.as('requesterName');

export interface StoredRequest extends RequestBase {
  targetType: TargetType;
  ownFields: object;
}

/** Requests of any kind in one query, each with the fields of its own kind. */
export function selectRequests(db: Database): SelectQueryBuilder<DB, 'requests', StoredRequest> {
  const cases = TARGET_TYPES.map(
    (type) =>
      sql`when ${sql.lit(type)} then ${jsonObjectFrom(storedKind(type).ownFields(db, sql.ref('requests.id')))}`,
  );
  return db
    .selectFrom('requests')
    .select(REQUEST_COLUMNS)
    .select(sql<object>`case requests.target_type ${sql.join(cases, sql` `)} end`.as('ownFields'))
    .where('requests.hidden', 'is', false);
}

export function toRequest({ ownFields, ...base }: StoredRequest): AnyRequest {
  // On Node 20, adding properties after a spread creates a hidden class for each object, which is slow.
  return Object.assign(ownFields, base) as AnyRequest;
}

/**
 * Prepares one statement for each kind. `build` receives a query for the requests of that kind, with the kind's
 * own fields as columns, which costs about half as much as the JSON column of `selectRequests`.
 */
export function prepareByKind<Args extends object, Row>(
  build: (requests: SelectQueryBuilder<DB, 'requests', RequestBase>, args: Slots<Args>) => Compilable<Row>,
): (db: Database, type: TargetType, args: Args) => Promise<Row[]> {
  const statements = new Map(
    TARGET_TYPES.map((type) => [
      type,
      prepare((db, args: Slots<Args>) => build(selectRequestsOfKind(db, type), args)),
    ]),
  );
  return (db, type, args) => found(statements.get(type))(db, args);
}

function selectRequestsOfKind(
  db: Database,
  type: TargetType,
): SelectQueryBuilder<DB, 'requests', RequestBase> {
  return db
    .selectFrom('requests')
    .crossJoinLateral(sql<object>`${storedKind(type).ownFields(db, sql.ref('requests.id'))}`.as('own'))
    .select(REQUEST_COLUMNS)
    .selectAll('own')
    .where('requests.targetType', '=', sql.lit(type))
    .where('requests.hidden', 'is', false);
}

export interface Loaded<Type extends TargetType = TargetType> {
  request: RequestOf<Type>;
  standing: Standing;
  /** Who decides for the requester today, and for whom they stand in. */
  managerId: string | null;
  actingForId: string | null;
}

const selectOne = prepareByKind((requests, { id, today }: Slots<{ id: string; today: string }>) =>
  requests
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom(reportingLines(today))
          .select(['managerId', 'actingForId'])
          .whereRef('line.userId', '=', 'requests.userId')
          .limit(sql.lit(1))
          .as('line'),
      (join) => join.onTrue(),
    )
    .select(['requests.decidedBy', 'line.managerId', 'line.actingForId'])
    .where('requests.id', '=', id),
);

/** A request and what the caller is to it. Whether they may see or touch it is for a rule to say. */
export async function loadRequest<Type extends TargetType>(
  call: StaffCall,
  { targetType, id }: { targetType: Type; id: string },
): Promise<Loaded<Type>> {
  const [row] = await selectOne(call.db, targetType, { id, today: call.today });
  const { decidedBy, managerId, actingForId, ...stored } = found(row);
  const standing = standingOf(call, { userId: stored.userId, managerId, decidedBy });
  return { request: stored as RequestOf<Type>, standing, managerId, actingForId };
}
