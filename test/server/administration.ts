import type { Person, TestCompany } from './company';
import { test as base } from './fixtures';

export const test = base.extend<{ admin: Person }>({
  admin: async ({ company }, provide) =>
    provide(await company.hire({ displayName: 'Office Admin', roles: ['admin'] })),
});

/** The input of a call about this person or site. */
export const on = ({ id }: { id: string }, body?: object) => ({ params: { id }, body });

/** What the log says of one person or site, oldest first. */
export async function historyOf(admin: Person, { id }: { id: string }) {
  const { items } = await admin.call('listAudit', { query: { subjectId: id } });
  return items.reverse().map(({ field, was, became }) => [field, was, became]);
}

export async function workAccountOf(company: TestCompany, email: string) {
  const { attemptId, nonce } = await company.stranger.call('startAttempt');
  const exp = Math.max(Date.now(), company.services.clock()) / 1000 + 3600;
  return { body: { attemptId, idToken: await company.provider.idTokenFor(email, { nonce, exp }) } };
}

export async function signInAs(company: TestCompany, person: { email: string; phone: string | null }) {
  const { challengeId } = await company.stranger.call(
    'proveWorkAccount',
    await workAccountOf(company, person.email),
  );
  return company.stranger.call('confirmCode', { body: { challengeId, code: company.lastCode(person) } });
}
