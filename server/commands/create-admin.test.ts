import { scratchDatabase } from '@lanyard/dev/server/databases';
import { signInAs, test } from '@lanyard/test/server/administration';
import { clientFor } from '@lanyard/test/server/client';
import { runCreateAdmin } from '@lanyard/test/server/commands';
import { expect, onTestFinished } from 'vitest';

const FIRST = ['--email', 'First@Example.com', '--name', 'First Admin', '--phone', '+1 201 555 0101'];

test('the first administrator is made in an empty database', async () => {
  const empty = await scratchDatabase();
  onTestFinished(empty.drop);
  const { stdout } = await runCreateAdmin(empty.url, FIRST);
  expect(stdout).toContain('Sign in as first@example.com; the code goes to +12015550101');
});

test('it lets back in someone who is locked out, deactivated, wrongly linked and demoted', async ({
  company,
}) => {
  const { id, email } = await company.hire({
    email: 'first@example.com',
    roles: ['finance'],
    active: false,
    authSubject: 'another account',
    lockedUntil: '2099-01-01T00:00:00Z',
  });
  await runCreateAdmin(company.databaseUrl, FIRST);

  const { user, token } = await signInAs(company, { email, phone: '+12015550101' });
  expect(user).toMatchObject({ id, roles: ['staff', 'finance', 'admin'] });
  const { items } = await clientFor(company.url, token).call('listAudit');
  expect(items).toContainEqual(expect.objectContaining({ field: 'roles', actorId: null }));
  await company.runJobs();
  expect(company.mailTo(user)[0].text).toContain('The operator of the server');
});

test('every wrong option is named before the database is touched', async () => {
  await expect(runCreateAdmin('', ['--email', 'first', '--phone', '555'])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^--name: .*\n--email: .*\n--phone: .*\nUsage/),
  });
});
