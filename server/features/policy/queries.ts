import type { CompanyPolicy } from '@lanyard/core/api/home';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { one, prepare } from '../../platform/database/prepare';
import type { DB } from '../../platform/database/tables';

export function buildPolicyQuery(db: Database): SelectQueryBuilder<DB, 'policy', CompanyPolicy> {
  return db
    .selectFrom('policy')
    .select(['medicalAnnualCap', 'claimMaxPerItem', 'minWithdrawal', 'supportNote']);
}

const selectPolicy = prepare(buildPolicyQuery);

export function loadPolicy(db: Database): Promise<CompanyPolicy> {
  return one(selectPolicy(db, {}));
}
