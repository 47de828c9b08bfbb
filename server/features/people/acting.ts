import type { ActingManager, ActingTerm } from '@lanyard/core/api/people';
import { checkActingTerm, checkStillHere, needsOtherAdmin, withRoles } from '@lanyard/core/rules/people';
import { enforce, found, refuse, type Refusal } from '@lanyard/core/rules/refusal';
import { sayRange } from '@lanyard/core/rules/wording';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { StaffCall } from '../../platform/call';
import type { DB } from '../../platform/database/tables';
import { audit } from '../audit/log';
import { changePerson } from './actions';
import { queueLetters } from './notices';
import { findPerson } from './queries';
import { takeAdminTurn } from './turn';

function selectTerms({ db }: StaffCall): SelectQueryBuilder<DB, 'actingManagers', ActingManager> {
  return db
    .selectFrom('actingManagers')
    .selectAll()
    .select([
      sql<string>`(select display_name from users where id = acting_managers.manager_id)`.as('managerName'),
      sql<string>`(select display_name from users where id = acting_id)`.as('actingName'),
    ]);
}

export function listActingManagers(call: StaffCall): Promise<ActingManager[]> {
  return selectTerms(call).where('endDate', '>=', call.today).orderBy('startDate').orderBy('id').execute();
}

export async function nameActingManager(call: StaffCall, asked: ActingTerm): Promise<ActingManager> {
  await takeAdminTurn(call);
  enforce(checkActingTerm(asked, call.today));
  // A leaver's team may have a stand-in, so the manager need only exist.
  const manager = await findPerson(call, asked.managerId);
  if (!manager) enforce(checkStillHere(manager, 'managerId'));
  const standIn = await findPerson(call, asked.actingId);
  enforce(checkStillHere(standIn, 'actingId'));
  enforce(await checkSelfNamed(call, asked));
  enforce(await checkOverlap(call, asked));

  await changePerson(call, { id: asked.actingId, roles: withRoles(found(standIn).roles, 'approver') });
  const { id } = await call.db
    .insertInto('actingManagers')
    .values(asked)
    .returning('id')
    .executeTakeFirstOrThrow();
  const term = {
    ...asked,
    id,
    managerName: found(manager).displayName,
    actingName: found(standIn).displayName,
  };
  await makeKnown(call, term, 'named');
  return term;
}

/** Decisions already made keep the stand-in's name in their timelines, and the log keeps the dates. */
export async function endActingManager(call: StaffCall, id: string): Promise<void> {
  await takeAdminTurn(call);
  const term = found(
    await selectTerms(call).where('id', '=', id).where('endDate', '>=', call.today).executeTakeFirst(),
  );
  await call.db.deleteFrom('actingManagers').where('id', '=', id).execute();
  await makeKnown(call, term, 'ended');
}

async function checkSelfNamed({ db, user }: StaffCall, { actingId }: ActingTerm): Promise<Refusal | null> {
  if (actingId !== user.id) return null;
  const other = await db
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`active and 'admin' = any (roles)`)
    .where('id', '<>', user.id)
    .executeTakeFirst();
  return other ? needsOtherAdmin('name you as an acting manager', 'actingId') : null;
}

async function checkOverlap(call: StaffCall, asked: ActingTerm): Promise<Refusal | null> {
  const other = await selectTerms(call)
    .where('managerId', '=', asked.managerId)
    .where('startDate', '<=', asked.endDate)
    .where('endDate', '>=', asked.startDate)
    .executeTakeFirst();
  if (!other) return null;
  const dates = sayRange(other.startDate, other.endDate);
  return refuse('overlap', `${other.actingName} is already named for this team for ${dates}`, 'startDate');
}

/** Logs it, and tells the manager, the stand-in and the team. */
async function makeKnown(call: StaffCall, term: ActingManager, event: 'named' | 'ended'): Promise<void> {
  const { managerId, actingId, managerName, actingName } = term;
  const dates = sayRange(term.startDate, term.endDate);
  const logged = `${actingName}, ${dates}`;
  const { was, became, subject, news } = {
    named: {
      was: null,
      became: logged,
      subject: `${actingName} is acting manager for ${managerName}`,
      news: `has named ${actingName} to decide requests in place of ${managerName} for ${dates}.`,
    },
    ended: {
      was: logged,
      became: null,
      subject: `${actingName} is no longer acting manager for ${managerName}`,
      news: `has ended the arrangement for ${dates}. Requests go to ${managerName} again.`,
    },
  }[event];
  await audit(call, [{ subjectId: managerId, subject: managerName, field: 'actingManager', was, became }]);

  const concerned = await call.db
    .selectFrom('users')
    .select('email')
    .where('active', 'is', true)
    .where((eb) => eb('managerId', '=', managerId).or('id', 'in', [managerId, actingId]))
    .execute();
  const paragraphs = [`${call.user.displayName} ${news}`];
  await queueLetters(
    call,
    concerned.map(({ email }) => ({ to: email, subject, paragraphs })),
  );
}
