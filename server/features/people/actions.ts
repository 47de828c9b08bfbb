import type { Person, PersonFields } from '@lanyard/core/api/people';
import { withRoles } from '@lanyard/core/rules/people';
import { found, Refused } from '@lanyard/core/rules/refusal';
import { endSessions } from '../../platform/sessions';
import { audit, type AuditedCall } from '../audit/log';
import { emailTaken, planPeople, type PersonPatch } from './plan';
import { loadPerson, selectPeople } from './queries';
import { savePeople } from './save';
import { takeAdminTurn } from './turn';

export async function changePerson(call: AuditedCall, patch: PersonPatch): Promise<Person> {
  const plan = await planPeople(call, [patch]);
  await savePeople(call, plan);
  return loadPerson(call, found(plan[0]).after.id);
}

async function holderOf(call: AuditedCall, email: string): Promise<Person | undefined> {
  await takeAdminTurn(call);
  return selectPeople(call).where('email', '=', email).executeTakeFirst();
}

export async function addPerson(call: AuditedCall, fields: PersonFields): Promise<Person> {
  const holder = await holderOf(call, fields.email);
  if (holder) throw new Refused(emailTaken(holder));
  return changePerson(call, fields);
}

/** Also ends a first sign-in that is under way, which would otherwise go on to make a link. */
export async function unlinkPerson(call: AuditedCall, id: string): Promise<Person> {
  const person = await changePerson(call, { id, linked: false });
  await endSessions(call, [id]);
  return person;
}

export async function liftLockout(call: AuditedCall, id: string): Promise<Person> {
  const person = await loadPerson(call, id);
  await call.db.updateTable('users').set({ lockedUntil: null, wrongCodes: 0 }).where('id', '=', id).execute();
  await call.db.deleteFrom('codeSends').where('userId', '=', id).execute();
  if (person.lockedUntil) {
    await audit(call, [
      { subjectId: id, subject: person.displayName, field: 'lockout', was: 'Locked', became: 'Lifted' },
    ]);
  }
  return { ...person, lockedUntil: null };
}

/** Makes this address an administrator who can sign in, whatever stood in the way. */
export async function restoreAdmin(
  call: AuditedCall,
  fields: Pick<PersonFields, 'email' | 'displayName' | 'phone'>,
): Promise<Person> {
  const known = await holderOf(call, fields.email);
  const roles = withRoles(known?.roles ?? [], 'admin');
  const { id } = await changePerson(call, { ...fields, id: known?.id, roles, active: true, linked: false });
  return liftLockout(call, id);
}
