import type { HandOver, LooseEnds, Person } from '@lanyard/core/api/people';
import { typesWhere } from '@lanyard/core/rules/kinds';
import { checkStillHere } from '@lanyard/core/rules/people';
import { enforce, refuse, Refused } from '@lanyard/core/rules/refusal';
import { sayCount } from '@lanyard/core/rules/wording';
import { sql } from 'kysely';
import type { StaffCall } from '../../platform/call';
import { one } from '../../platform/database/prepare';
import { audit } from '../audit/log';
import { countLeads, handOverLeads } from '../leads/hand-over';
import { walletOf } from '../wallet/queries';
import { planPeople, type PersonPatch } from './plan';
import { findPerson, loadPerson, NEEDS_A_MANAGER } from './queries';
import { savePeople } from './save';
import { takeAdminTurn } from './turn';

function reportsOf({ db }: StaffCall, managerId: string): Promise<LooseEnds['reports']> {
  return db
    .selectFrom('users as report')
    .select(['id', 'displayName'])
    .where('managerId', '=', managerId)
    .where(NEEDS_A_MANAGER)
    .orderBy('displayName')
    .execute();
}

export async function looseEndsOf(call: StaffCall, id: string): Promise<LooseEnds> {
  await loadPerson(call, id);
  const counts = sql<Pick<LooseEnds, 'toDecide' | 'ownWaiting'>>`select
    (
      select count(*) from requests join users on users.id = user_id
      where manager_id = ${id} and status = 'pending'
        and target_type = any (${typesWhere(({ decider }) => decider === 'manager')})
    ) as to_decide,
    (select count(*) from requests where user_id = ${id} and status = 'pending') as own_waiting`;
  return {
    ...(await one(counts.execute(call.db).then(({ rows }) => rows))),
    reports: await reportsOf(call, id),
    leads: await countLeads(call.db, id),
    walletAvailable: (await walletOf(call.db, id)).available,
  };
}

export async function deactivate(call: StaffCall, id: string, heirs: HandOver): Promise<Person> {
  await takeAdminTurn(call);
  const leaver = await loadPerson(call, id);
  for (const [field, heirId] of Object.entries(heirs)) {
    if (heirId === id) throw new Refused(refuse('own_heir', 'Choose someone other than the leaver', field));
    if (heirId) enforce(checkStillHere(await findPerson(call, heirId), field));
  }

  const moves = heirs.reportsTo ? await moveReports(call, leaver, heirs.reportsTo) : [];
  await savePeople(call, await planPeople(call, [{ id, active: false }, ...moves]));
  if (heirs.leadsTo) await moveLeads(call, leaver, await loadPerson(call, heirs.leadsTo));
  return loadPerson(call, id);
}

/** A successor from within the team steps into the leaver's place, under the leaver's own manager. */
async function moveReports(call: StaffCall, leaver: Person, successorId: string): Promise<PersonPatch[]> {
  const above = leaver.managerId ? await findPerson(call, leaver.managerId) : undefined;
  const aboveId = above?.active && above.id !== successorId ? above.id : null;
  const reports = await reportsOf(call, leaver.id);
  return reports.map(({ id }) => ({ id, managerId: id === successorId ? aboveId : successorId }));
}

async function moveLeads(call: StaffCall, leaver: Person, heir: Person): Promise<void> {
  const count = await handOverLeads(call.db, leaver.id, heir.id);
  if (count === 0) return;
  const became = `${sayCount(count, 'lead')} to ${heir.displayName}`;
  await audit(call, [
    { subjectId: leaver.id, subject: leaver.displayName, field: 'leads', was: null, became },
  ]);
}
