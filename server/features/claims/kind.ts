import { found } from '@lanyard/core/rules/refusal';
import type { StoredKind } from '../requests/kind';
import { insertCredit } from '../wallet/queries';
import { claimEvidence } from './evidence';

export const storedClaim: StoredKind<'claim'> = {
  ownFields: (db, id) =>
    db
      .selectFrom('claims')
      .select([
        'category',
        'currency',
        'expenseDate',
        'description',
        'lat',
        'lng',
        'accuracyM',
        'mocked',
        'fromBrowser',
      ])
      .where('id', '=', id),

  evidence: claimEvidence,

  async onApproved({ db, now }, { id, userId, amount }) {
    await insertCredit(db, { sourceClaimId: id, userId, amount: found(amount), createdAt: now });
  },
};
