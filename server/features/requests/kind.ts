import type { RequestBase } from '@lanyard/core/api/request-base';
import type { Finding, Hours } from '@lanyard/core/api/requests';
import type { RequestOf, TargetType } from '@lanyard/core/rules/kinds';
import type { Expression } from 'kysely';
import type { StaffCall } from '../../platform/call';
import type { Database } from '../../platform/database/connection';
import type { Warning } from './warning';

/** What the company's other records tell whoever decides a request of this kind. */
export interface KindEvidence<Request> {
  warnings: Warning[];
  /** What is worth knowing even when nothing is amiss. */
  background(call: StaffCall, request: Request): Promise<{ notes: Finding[]; hours?: Hours }>;
}

/** The server's half of a kind's description: where its fields are stored, its evidence, and what approval does. */
export interface StoredKind<Type extends TargetType> {
  ownFields(
    db: Database,
    id: Expression<string>,
  ): Expression<Omit<RequestOf<Type>, keyof RequestBase | 'targetType'>>;
  evidence?: KindEvidence<RequestOf<Type>>;
  /** Runs in the approval's transaction, under the lock on the requester. It may refuse. */
  onApproved?(call: StaffCall, request: RequestOf<Type>): Promise<void>;
}
