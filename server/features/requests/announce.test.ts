import { test } from '@lanyard/test/server/fixtures';
import { about, fundWallet, submitClaim } from '@lanyard/test/server/steps';
import { sql } from 'kysely';
import { expect } from 'vitest';

test('mail goes to the approver on submission, and to the requester on decision and payment', async ({
  company,
  team,
}) => {
  const claim = await fundWallet(team, '120');
  const withdrawal = await team.staff.call('requestWithdrawal', { body: { amount: '100' } });
  await team.finance.call('payRequest', about(withdrawal, 'GIRO 42'));
  await company.runJobs();

  const subjects = (person) => company.mailTo(person).map(({ subject }) => subject);
  expect(subjects(team.manager)).toEqual(['To decide: Meals claim from Site Worker']);
  expect(subjects(team.finance)).toEqual(['To decide: Withdrawal from Site Worker']);
  expect(subjects(team.staff)).toEqual(['Meals claim approved: SGD 120.00', 'Withdrawal paid: SGD 100.00']);

  const [{ text, html }] = company.mailTo(team.manager);
  expect(text).toContain(`${company.url}/requests/claim/${claim.id}`);
  expect(html).toContain(`href="${company.url}/requests/claim/${claim.id}"`);
});

test('users’ words stay text in headers and body', async ({ company, team: { manager } }) => {
  const staff = await company.hire({
    displayName: 'Zoë <b>\r\nBcc: other@example.com',
    managerId: manager.id,
  });
  await manager.call('rejectRequest', about(await submitClaim(staff), '<img src=x> & more'));
  await company.runJobs();

  expect(company.inbox.messages.map(({ to }) => to)).toEqual([manager.email, staff.email]);
  expect(company.mailTo(manager)[0].subject).toContain('Zoë <b> Bcc: other@example.com');
  expect(company.mailTo(staff)[0].html).toContain('&lt;img src=x&gt; &amp; more');
});

test('an approval stands while the mail server is down, and the mail goes later', async ({
  company,
  team,
}) => {
  company.inbox.down.mail = true;
  await fundWallet(team, '120');
  await company.runJobs();
  expect((await team.staff.call('getWallet')).available).toBe('120.00');
  expect(company.inbox.messages).toEqual([]);

  company.inbox.down.mail = false;
  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`.execute(
    company.db,
  );
  await company.runJobs();
  expect(company.mailTo(team.staff)).toHaveLength(1);
});

test('a claim that is a draft again when its mail is due sends none', async ({ company, team }) => {
  const { id } = await submitClaim(team.staff);
  await team.staff.call('withdrawClaim', { params: { id } });
  await company.runJobs();
  expect(company.mailTo(team.manager)).toEqual([]);
});
