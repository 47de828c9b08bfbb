import { historyOf, on, signInAs, test } from '@lanyard/test/server/administration';
import { sql } from 'kysely';
import { expect } from 'vitest';

test('the log is paged newest first, and searched by any word of an entry', async ({ admin, team }) => {
  await admin.call('updateUser', on(team.staff, { bankLast4: '9876' }));
  await admin.call('updateUser', on(team.finance, { phone: '+1 201 555 0101' }));
  await admin.call('updatePolicy', { body: { supportNote: 'Call extension 100' } });
  const fields = async (query) => (await admin.call('listAudit', { query })).items.map(({ field }) => field);

  expect(await fields({ q: 'office admin' })).toEqual(['note', 'phone', 'bank']);
  expect(await fields({ q: 'worker account' })).toEqual(['bank']);
  expect(await fields({ q: '5550101' })).toEqual(['phone']);
  expect(await fields({ topic: 'money' })).toEqual(['bank']);
  const { nextCursor } = await admin.call('listAudit', { query: { limit: 1 } });
  expect(await fields({ cursor: nextCursor })).toEqual(['phone', 'bank']);
});

test('the database lets no entry be changed or removed', async ({ company }) => {
  for (const statement of [
    sql`update audit_log set was = null`,
    sql`delete from audit_log`,
    sql`truncate audit_log`,
  ]) {
    await expect(statement.execute(company.db)).rejects.toThrow('retained for audit');
  }
});

test('only the first sign-in logs a work account link', async ({ company, admin, team }) => {
  await signInAs(company, team.staff);
  await signInAs(company, team.staff);
  expect(await historyOf(admin, team.staff)).toEqual([['link', null, 'Linked']]);
});
