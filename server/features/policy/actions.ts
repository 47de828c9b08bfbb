import type { CompanyPolicy } from '@lanyard/core/api/home';
import { LIMIT_NAMES, type Policy } from '@lanyard/core/rules/policy';
import { sayMoney } from '@lanyard/core/rules/wording';
import type { StaffCall } from '../../platform/call';
import { audit, type Change } from '../audit/log';
import { patched } from '../audit/plan';
import { takeAdminTurn } from '../people/turn';
import { loadPolicy } from './queries';

export async function changePolicy(call: StaffCall, patch: Partial<CompanyPolicy>): Promise<CompanyPolicy> {
  await takeAdminTurn(call);
  const before = await loadPolicy(call.db);
  const after = patched(before, patch);
  await call.db.updateTable('policy').set(after).execute();

  const { currency } = call.company;
  const limits = (Object.keys(LIMIT_NAMES) as (keyof Policy)[]).map((limit): Change => ({
    subject: LIMIT_NAMES[limit],
    field: 'limit',
    was: sayMoney(before[limit], currency),
    became: sayMoney(after[limit], currency),
  }));
  const note: Change = {
    subject: 'IT-support note',
    field: 'note',
    was: before.supportNote || null,
    became: after.supportNote || null,
  };
  await audit(
    call,
    [...limits, note].filter(({ was, became }) => was !== became),
  );
  return after;
}
