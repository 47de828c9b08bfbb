import { digestsTo, runDigest } from '@lanyard/test/server/approval-steps';
import { test } from '@lanyard/test/server/fixtures';
import { medicalBill } from '@lanyard/test/server/leave-steps';
import { fundWallet, submitClaim } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

test('at 08:00 company time, each decider with requests waiting gets one digest of them', async ({
  company,
  team,
}) => {
  const idle = await company.hire({ roles: ['approver'] });
  await fundWallet(team, '120');
  await submitClaim(team.staff);
  await team.staff.call('requestMedical', await medicalBill(team.staff, '300'));
  await team.staff.call('requestWithdrawal', { body: { amount: '100' } });

  await runDigest(company, '2027-02-02T07:59:59+08:00');
  expect(digestsTo(company, team.manager)).toEqual([]);

  await runDigest(company, '2027-02-02T08:00:00+08:00');
  const subjects = (person) => digestsTo(company, person).map(({ subject }) => subject);
  expect([team.manager, team.finance, team.staff, idle].map(subjects)).toEqual([
    ['2 requests are waiting for you'],
    ['1 request is waiting for you'],
    [],
    [],
  ]);
  expect(digestsTo(company, team.manager)[0].text.split('\n\n').slice(0, 3)).toEqual([
    'Medical funds from Site Worker (1 Feb 2027, SGD 300.00). Waiting 1 day.',
    'Meals claim from Site Worker (1 Feb 2027, SGD 120.00). Waiting 1 day. Possible duplicate.',
    `Open your approvals: ${company.url}/approvals`,
  ]);
});

test('two servers and a restart send one digest a day between them', async ({ company, team }) => {
  await submitClaim(team.staff);
  await runDigest(company, '2027-02-02T08:00:00+08:00', 2);
  await runDigest(company, '2027-02-02T08:15:00+08:00');
  expect(digestsTo(company, team.manager)).toHaveLength(1);

  await runDigest(company, '2027-02-03T08:00:00+08:00', 2);
  expect(digestsTo(company, team.manager)).toHaveLength(2);
});

test('no digest goes out at a weekend or on a company holiday', async ({ company, team }) => {
  await submitClaim(team.staff);
  await company.db.insertInto('holidays').values({ date: '2027-02-08', name: 'New Year' }).execute();
  const sentSoFar = [];
  for (const date of ['05', '06', '07', '08', '09']) {
    await runDigest(company, `2027-02-${date}T08:00:00+08:00`);
    sentSoFar.push(digestsTo(company, team.manager).length);
  }
  expect(sentSoFar).toEqual([1, 1, 1, 1, 2]);
});

test('a server that was down in the morning sends the digest until 17:00', async ({ company, team }) => {
  await submitClaim(team.staff);
  await runDigest(company, '2027-02-02T17:00:00+08:00');
  expect(digestsTo(company, team.manager)).toHaveLength(0);
  await runDigest(company, '2027-02-03T16:59:00+08:00');
  expect(digestsTo(company, team.manager)).toHaveLength(1);
});

test('an acting manager gets the digest, which lists ten requests and counts the rest', async ({
  company,
  team: { staff, manager },
}) => {
  const deputy = await company.hire({ roles: ['approver'] });
  const term = { managerId: manager.id, actingId: deputy.id, startDate: '2027-02-02', endDate: '2027-02-02' };
  await company.db.insertInto('actingManagers').values(term).execute();
  for (let amount = 1; amount <= 11; amount++) await submitClaim(staff, { amount: String(amount) });
  await runDigest(company, '2027-02-02T08:00:00+08:00');

  expect(digestsTo(company, manager)).toEqual([]);
  expect(digestsTo(company, deputy)[0].text).toContain('SGD 10.00). Waiting 1 day.\n\nAnd 1 more.');
});
