import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect } from 'vitest';
import type { Person, TestCompany } from '../server/company';
import { annualBalance } from '../server/leave-steps';

/**
 * Each query selects the rows that violate one invariant, among the users in `checked_users` and their requests in
 * `checked_requests`. The queries read base tables only and share no SQL with the server.
 */
const VIOLATION_QUERIES = {
  'negative wallet': `
    select user_id, sum(amount) as balance from (
      select user_id, amount from wallet_credits join checked_users using (user_id)
      union all
      select user_id, -amount from checked_requests where target_type = 'withdrawal' and status <> 'rejected'
    ) entries group by user_id having sum(amount) < 0`,

  'credits differ from approved claims': `
    select claim.id, credit.source_claim_id
    from (select * from checked_requests where target_type = 'claim' and status = 'approved') claim
    full join (select * from wallet_credits join checked_users using (user_id)) credit on source_claim_id = claim.id
    where (claim.user_id, claim.amount) is distinct from (credit.user_id, credit.amount)`,

  'leave days differ from the request total': `
    select id from checked_requests join leave_requests using (id)
    where days is distinct from (select sum(leave_days.days) from leave_days where request_id = id)`,

  'leave exceeds the entitlement': `
    select user_id, year, days from (
      select request.user_id, leave_type_id, extract(year from date)::integer as year, sum(leave_days.days) as days
      from checked_requests request join leave_requests using (id) join leave_days on request_id = id
      where request.status in ('pending', 'approved') group by 1, 2, 3
    ) booked left join entitlements using (user_id, leave_type_id, year)
    where days > coalesce(entitled_days + carried_in_days - carried_out_days - taken_before_days, 0)`,

  'carried-in days differ from carried-out days': `
    select user_id from entitlements join checked_users using (user_id)
    group by user_id, leave_type_id having sum(carried_in_days) <> sum(carried_out_days)`,

  'date booked twice': `
    select user_id, target_type, date from checked_requests, lateral (
      select date from leave_days where request_id = checked_requests.id
      union all
      select date from overtime_requests where overtime_requests.id = checked_requests.id
    ) dates
    where status in ('pending', 'approved') group by 1, 2, 3 having count(*) > 1`,

  'medical requests exceed the cap': `
    select user_id, sum(amount) as total from checked_requests
    where target_type = 'medical' and status in ('pending', 'approved')
    group by user_id, extract(year from submitted_at) having sum(amount) > (select medical_annual_cap from policy)`,

  'request paid twice': `
    select target_id from checked_requests request join approval_actions on target_id = request.id
    where action = 'pay' group by target_id having count(*) > 1`,

  'request paid or rejected outside its payment run': `
    select request.id from checked_requests request
    left join transfers on request_id = request.id left join payment_runs run on run.id = run_id
    where case
      when run.id is null then payment_run_id is not null
      when run.paid_at is null then payment_run_id is distinct from run.id
      else request.paid_at is distinct from run.paid_at
    end`,

  'last timeline entry differs from the status': `
    select id, status, action from checked_requests request left join lateral (
      select action::text from approval_actions where target_id = request.id order by version desc limit 1
    ) last_entry on true
    where action is distinct from case
      when submitted_at is null then null
      when paid_at is not null or status = 'paid' then 'pay'
      when status = 'pending' then 'submit'
      when status = 'approved' then 'approve'
      when status = 'rejected' then 'reject'
      else 'withdraw'
    end`,

  'illegal timeline transition': `
    select * from (
      select target_id, target_type, concat_ws(' > ', lag(action) over timeline, action) as transition
      from checked_requests request join approval_actions entry on target_id = request.id
      window timeline as (partition by target_id order by entry.version)
    ) transitions
    where transition not in ('submit', 'submit > approve', 'submit > reject', 'submit > withdraw')
      and (target_type, transition) not in (
        ('claim', 'withdraw > submit'), ('leave', 'approve > withdraw'),
        ('medical', 'approve > pay'), ('withdrawal', 'submit > pay'))`,

  'several open attendance records': `
    select user_id from attendance join checked_users using (user_id)
    where clock_out_at is null group by user_id having count(*) > 1`,

  'attendance records differ from approved corrections': `
    select id from checked_requests request
    where target_type = 'correction' and (status = 'approved')::integer
      <> (select count(*) from attendance where user_id = request.user_id and correction_id = request.id)`,

  'corrected attendance record overlaps another': `
    select corrected.id from attendance corrected join checked_users using (user_id) join attendance other using (user_id)
    where corrected.correction_id is not null and other.id <> corrected.id
      and tstzrange(corrected.clock_in_at, corrected.clock_out_at) && tstzrange(other.clock_in_at, other.clock_out_at)`,

  'request references a missing photo row': `
    select id, photo_id from checked_requests, unnest(photo_ids) photo_id
    where not exists (select from photos where photos.id = photo_id)`,
};

const ALL_VIOLATIONS_QUERY = Object.entries(VIOLATION_QUERIES)
  .map(([name, query]) => `select '${name}' as violation, to_jsonb(result) as details from (${query}) result`)
  .join(' union all ');

export async function expectNoViolations({ db }: TestCompany, users: Person[]) {
  const userIds = users.map(({ id }) => id);
  const { rows } = await sql`
    with checked_users as (select id as user_id from users where id = any (${userIds})),
      checked_requests as (select * from requests where user_id = any (${userIds}))
    ${sql.raw(ALL_VIOLATIONS_QUERY)}`.execute(db);
  expect(rows).toEqual([]);
}

/** Compares the used and pending days that the API reports for `year` with the stored leave days. */
export async function expectLeaveBalanceToMatch({ db }: TestCompany, user: Person, year: number) {
  const { rows } = await sql`
    select coalesce(sum(days) filter (where status = 'approved'), 0) as used_days,
      coalesce(sum(days) filter (where status = 'pending'), 0) as pending_days
    from requests join leave_days on request_id = id
    where user_id = ${user.id} and extract(year from date) = ${year}`.execute(db);
  expect(await annualBalance(user, year)).toMatchObject(rows[0]);
}

export async function expectPhotoFilesToExist({ db, mediaDir }: TestCompany) {
  const photos = await db.selectFrom('photos').select('storageKey').execute();
  const paths = photos.flatMap(({ storageKey }) => [`${storageKey}.full.jpg`, `${storageKey}.thumb.jpg`]);
  expect(paths.filter((path) => !existsSync(join(mediaDir, path)))).toEqual([]);
}
