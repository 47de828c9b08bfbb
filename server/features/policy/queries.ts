import type { CompanyPolicy } from '@lanyard/core/api/home';
import type { Database } from '../../platform/database/connection';
import { one, prepare } from '../../platform/database/prepare';

const selectPolicy = prepare((db) =>
  db.selectFrom('policy').select(['medicalAnnualCap', 'claimMaxPerItem', 'minWithdrawal', 'supportNote']),
);

export function loadPolicy(db: Database): Promise<CompanyPolicy> {
  return one(selectPolicy(db, {}));
}
