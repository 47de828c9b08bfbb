import type { RequestBase } from '@lanyard/core/api/request-base';
import type { RequestOf, TargetType } from '@lanyard/core/rules/kinds';
import type { Expression } from 'kysely';
import type { StaffCall } from '../../platform/call';
import type { Database } from '../../platform/database/connection';

/** The server's half of a kind's description: where its fields are stored, and what approval does. */
export interface StoredKind<Type extends TargetType> {
  ownFields(
    db: Database,
    id: Expression<string>,
  ): Expression<Omit<RequestOf<Type>, keyof RequestBase | 'targetType'>>;
  /** Runs in the approval's transaction, under the lock on the requester. It may refuse. */
  onApproved?(call: StaffCall, request: RequestOf<Type>): Promise<void>;
}
