import type { StoredKind } from '../requests/kind';
import { withdrawalEvidence } from './evidence';

export const storedWithdrawal: StoredKind<'withdrawal'> = {
  ownFields: (db, id) => db.selectFrom('withdrawals').select('bankLast4').where('id', '=', id),
  evidence: withdrawalEvidence,
};
