import type { CompanyPolicy, Home } from '@lanyard/core/api/home';
import { DECIDERS } from '@lanyard/core/api/requests';
import { MANAGERS } from '@lanyard/core/api/team';
import { isOverdue } from '@lanyard/core/rules/attendance';
import { dayOf, yearOf } from '@lanyard/core/rules/calendar';
import { hasRole } from '@lanyard/core/rules/people';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { StaffCall } from '../../platform/call';
import { one, prepare, type Slots } from '../../platform/database/prepare';
import { closeOverdue } from '../attendance/jobs';
import { buildLatestRecordQuery } from '../attendance/queries';
import { buildNextMeetingQuery } from '../leads/meetings';
import { buildAnnualLeaveLeftQuery } from '../leave/queries';
import { buildPolicyQuery } from '../policy/queries';
import { buildManagerQuery } from '../requests/deciders';
import { buildInboxCountQuery } from '../requests/inbox';
import { buildPendingCountQuery } from '../requests/mine';
import { buildReviewCountQuery } from '../team/review';
import { buildWalletQuery } from '../wallet/queries';

interface HomeParameters {
  userId: string;
  /** `userId` if the user has a role that decides requests. Without it, the inbox is not counted. */
  deciderId?: string;
  /** `userId` if the user has a role that reviews attendance. Without it, the records are not counted. */
  reviewerId?: string;
  isFinance: boolean;
  now: string;
  today: string;
  year: number;
}

type HomeRow = CompanyPolicy & Omit<Home, 'now' | 'company' | 'user' | 'policy'>;

const selectHome = prepare(
  (db, { userId, deciderId, reviewerId, isFinance, now, today, year }: Slots<HomeParameters>) => sql<HomeRow>`
    select policy.*,
      wallet.available as wallet_available,
      (select display_name from ${buildManagerQuery(userId, today)} manager) as manager_name,
      ${jsonObjectFrom(buildLatestRecordQuery(db, userId))} as attendance,
      ${jsonObjectFrom(buildNextMeetingQuery(userId, now))} as next_meeting,
      ${buildAnnualLeaveLeftQuery(userId, year)} as annual_leave_left,
      ${buildPendingCountQuery(userId)} as mine_waiting,
      ${deciderId ? buildInboxCountQuery({ userId: deciderId, isFinance, today }) : sql.lit(0)} as to_decide,
      ${reviewerId ? buildReviewCountQuery({ managerId: reviewerId, today }) : sql.lit(0)} as to_review
    from ${buildPolicyQuery(db)} policy, ${buildWalletQuery(userId)} wallet`,
);

/** Loads all that Home shows in one round trip to the database. */
export async function loadHome(call: StaffCall): Promise<Home> {
  const { db, company, user, now, today } = call;
  const { medicalAnnualCap, claimMaxPerItem, minWithdrawal, supportNote, attendance, ...figures } = await one(
    selectHome(db, {
      userId: user.id,
      deciderId: hasRole(user, ...DECIDERS) ? user.id : undefined,
      reviewerId: hasRole(user, ...MANAGERS) ? user.id : undefined,
      isFinance: hasRole(user, 'finance'),
      now,
      today,
      year: yearOf(today),
    }),
  );
  if (attendance && isOverdue(attendance, now)) {
    await closeOverdue(db, { now, userId: user.id });
    return loadHome(call);
  }

  return {
    now,
    company,
    user,
    policy: { medicalAnnualCap, claimMaxPerItem, minWithdrawal, supportNote },
    attendance: attendance && dayOf(attendance.clockOutAt ?? now) === today ? attendance : null,
    ...figures,
  };
}
