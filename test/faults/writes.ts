import type { RouteName } from '@lanyard/core/api';
import { sql } from 'kysely';
import type { Person, TestCompany } from '../server/company';

/** The write that a successful response acknowledges for the record `body.id`. */
const WRITE_TYPES: Partial<Record<RouteName, string>> = {
  uploadPhoto: 'upload',
  createClaim: 'create-claim',
  submitClaim: 'submit',
  requestWithdrawal: 'submit',
  requestLeave: 'submit',
  requestMedical: 'submit',
  requestOvertime: 'submit',
  proposeMissedDay: 'submit',
  proposeRealEnd: 'submit',
  takeBackRequest: 'withdraw',
  approveRequest: 'approve',
  rejectRequest: 'reject',
  payRequest: 'pay',
  clockIn: 'clock-in',
  clockOut: 'clock-out',
};

/** Lists the writes that a successful response acknowledges, each as `<write type> <record id>`. */
export function listAcknowledgedWrites(routeName: RouteName, body): string[] {
  if (routeName === 'approveSeveral') return body.approved.map(({ targetId }) => `approve ${targetId}`);
  if (routeName === 'payPaymentRun') return body.items.map(({ id }) => `pay ${id}`);
  return routeName in WRITE_TYPES ? [`${WRITE_TYPES[routeName]} ${body.id}`] : [];
}

/** Lists the writes stored for `users`, sorted, in the format of `listAcknowledgedWrites`. */
export async function listStoredWrites({ db }: TestCompany, users: Person[]) {
  const { rows } = await sql<{ write: string }>`
    select write_type || ' ' || id as write from (
      select 'upload' as write_type, id, owner_id as user_id from photos
      union all
      select 'create-claim', id, user_id from claims
      union all
      select action::text, target_id, user_id from approval_actions join requests on requests.id = target_id
      union all
      select 'clock-in', id, user_id from attendance where correction_id is null and not auto_closed
      union all
      select 'clock-out', id, user_id from attendance
      where correction_id is null and not auto_closed and clock_out_at is not null
    ) writes where user_id = any (${users.map(({ id }) => id)})`.execute(db);
  return rows.map(({ write }) => write).sort();
}
