import { MOST_IN_A_RUN } from '@lanyard/core/rules/payouts';
import { statusesOf } from '@lanyard/test/server/client';
import { exported, rowsOf } from '@lanyard/test/server/csv';
import { test } from '@lanyard/test/server/fixtures';
import { medicalBill } from '@lanyard/test/server/leave-steps';
import { approvedMedical, waitingWithdrawal } from '@lanyard/test/server/payout-steps';
import { about, fundWallet, openRequest } from '@lanyard/test/server/steps';
import { sql } from 'kysely';
import { expect } from 'vitest';

const idsOf = (records) => records.map(({ id }) => id);
const choosing = (...requests) => ({ body: { requestIds: idsOf(requests) } });
const naming = ({ id }) => ({ params: { id } });
const paying = (run, reference?) => ({ ...naming(run), body: { version: run.version, reference } });
const takingOut = (run, ...requests) => ({ ...naming(run), ...choosing(...requests) });
const waiting = async (person) => (await person.call('listPayouts')).items;
const setBank = ({ db }, bankLast4) => db.updateTable('users').set({ bankLast4 }).execute();

test('finance sees approved medical amounts first, then withdrawals, and no medical text', async ({
  team,
}) => {
  const withdrawal = await waitingWithdrawal(team, '10.10');
  const medical = await approvedMedical(team, '20.20');
  await team.staff.call('requestMedical', await medicalBill(team.staff, '99'));

  const first = await team.finance.call('listPayouts', { query: { limit: 1 } });
  const second = await team.finance.call('listPayouts', { query: { limit: 1, cursor: first.nextCursor } });
  expect(first).toMatchObject({
    items: [{ id: medical.id, payeeName: 'Site Worker', amount: '20.20' }],
    payable: { count: 2, total: '30.30' },
  });
  expect(second).toMatchObject({ items: [{ id: withdrawal.id }], nextCursor: null });
  expect(JSON.stringify(first)).not.toMatch(/Appendix|child/);
  expect((await team.manager.refusal('listPayouts')).status).toBe(403);
});

test('a run paid twice at once pays each item once, with one timeline entry and one mail', async ({
  company,
  team,
}) => {
  const requests = [await waitingWithdrawal(team, '100'), await approvedMedical(team, '250.50')];
  const run = await team.finance.call('startPaymentRun', choosing(...requests));
  const pay = () => team.finance.send('payPaymentRun', paying(run, 'GIRO 7'));
  expect(await statusesOf([pay(), pay()])).toEqual([200, 409]);

  expect(await team.finance.call('getPaymentRun', naming(run))).toMatchObject({
    status: 'paid',
    total: '350.50',
    reference: 'GIRO 7',
    items: [{ status: 'paid' }, { status: 'approved', paidAt: expect.any(String) }],
  });
  for (const request of requests) {
    const { timeline } = await openRequest(team.staff, request);
    expect(timeline.filter(({ action }) => action === 'pay')).toMatchObject([{ comment: 'GIRO 7' }]);
  }
  await company.runJobs();
  expect(company.mailTo(team.staff).filter(({ subject }) => subject.includes(' paid: '))).toHaveLength(2);
  expect(await waiting(team.finance)).toEqual([]);
});

test('a paid run cannot be exported, emptied or run again', async ({ team }) => {
  const medical = await approvedMedical(team, '50');
  const run = await team.finance.call('startPaymentRun', choosing(medical));
  expect((await team.finance.call('payPaymentRun', paying(run))).reference).toBe('Payment run 1');

  const attempts = [
    team.finance.send('exportPaymentRun', naming(run)),
    team.finance.send('takeOutOfPaymentRun', takingOut(run, medical)),
    team.finance.send('startPaymentRun', choosing(medical)),
    team.finance.send('startPaymentRun'),
  ];
  expect(await statusesOf(attempts)).toEqual([409, 409, 409, 409]);
});

test('of runs, a payment and a rejection that reach one withdrawal at once, one takes it', async ({
  team,
}) => {
  const withdrawal = await waitingWithdrawal(team, '50');
  const attempts = [
    team.finance.send('startPaymentRun', choosing(withdrawal)),
    team.finance.send('startPaymentRun', choosing(withdrawal)),
    team.finance.send('startPaymentRun'),
    team.finance.send('payRequest', about(withdrawal)),
    team.finance.send('rejectRequest', about(withdrawal, 'No')),
  ];
  expect(await statusesOf(attempts)).toEqual([200, 409, 409, 409, 409]);
});

test('of paying a run and taking an item out at once, one happens', async ({ team }) => {
  const requests = [await waitingWithdrawal(team, '50'), await waitingWithdrawal(team, '60')];
  const run = await team.finance.call('startPaymentRun', choosing(...requests));
  const attempts = [
    team.finance.send('takeOutOfPaymentRun', takingOut(run, requests[0])),
    team.finance.send('payPaymentRun', paying(run)),
  ];
  expect(await statusesOf(attempts)).toEqual([200, 409]);
});

test('a run holds an item until it is taken out, and is cancelled with its last', async ({ team }) => {
  const { finance } = team;
  const [first, second] = [await waitingWithdrawal(team, '50'), await waitingWithdrawal(team, '60')];
  const run = await finance.call('startPaymentRun', choosing(first, second, first));
  expect(await waiting(finance)).toEqual([]);
  expect((await finance.refusal('rejectRequest', about(first, 'No'))).status).toBe(409);

  await finance.call('takeOutOfPaymentRun', takingOut(run, first));
  expect((await finance.refusal('payPaymentRun', paying(run))).message).toContain('now comes to 60.00');
  const next = await finance.call('startPaymentRun', choosing(first));
  expect((await finance.refusal('takeOutOfPaymentRun', takingOut(run, first))).status).toBe(409);

  await finance.call('takeOutOfPaymentRun', takingOut(run, second));
  await finance.call('rejectRequest', about(second, 'Account closed'));
  expect((await finance.refusal('startPaymentRun', choosing(second))).message).toContain('rejected');
  expect((await finance.call('listPaymentRuns')).items).toMatchObject([
    { id: next.id, status: 'open', total: '50.00' },
    { id: run.id, status: 'cancelled', total: '0.00' },
  ]);
});

test('nobody puts in, pays or takes out their own item', async ({ company, team }) => {
  const officer = await company.hire({ roles: ['finance'], managerId: team.manager.id });
  const own = await waitingWithdrawal({ ...team, staff: officer }, '50');
  const other = await waitingWithdrawal(team, '60');
  expect((await officer.refusal('startPaymentRun', choosing(own, other))).status).toBe(403);
  expect(idsOf((await officer.call('startPaymentRun')).items)).toEqual([other.id]);

  const run = await team.finance.call('startPaymentRun', choosing(own));
  expect((await officer.refusal('payPaymentRun', paying(run))).status).toBe(403);
  expect((await officer.refusal('takeOutOfPaymentRun', takingOut(run, own))).status).toBe(403);
  expect((await team.finance.call('payPaymentRun', paying(run))).status).toBe('paid');
});

test('a run takes no claim, no undecided medical request and nothing without an account', async ({
  company,
  team,
}) => {
  const undecided = await team.staff.call('requestMedical', await medicalBill(team.staff, '99'));
  const medical = await approvedMedical(team, '50');
  for (const stray of [await fundWallet(team, '20'), undecided, { id: crypto.randomUUID() }]) {
    expect((await team.finance.refusal('startPaymentRun', choosing(medical, stray))).status).toBe(404);
  }
  await setBank(company, null);
  expect((await team.finance.refusal('startPaymentRun', choosing(medical))).code).toBe('no_bank_account');
  expect(await team.finance.call('listPayouts')).toMatchObject({
    items: [{ id: medical.id }],
    payable: { count: 0 },
  });
});

test('an item keeps the digits that it was sent to, in a run or alone', async ({ company, team }) => {
  await waitingWithdrawal(team, '10');
  await setBank(company, '0222');
  await team.finance.call('payRequest', about(await approvedMedical(team, '20')));
  await approvedMedical(team, '30');
  await setBank(company, '0333');
  expect((await waiting(team.finance)).map(({ bankChanged }) => bankChanged)).toEqual([false, true]);
  const run = await team.finance.call('startPaymentRun');
  await setBank(company, '9876');

  const accounts = (rows) => Object.fromEntries(rows.map((row) => [row.Amount, row['Bank account']]));
  const sent = rowsOf(await team.finance.call('exportPaymentRun', naming(run)));
  expect(accounts(sent)).toEqual({ '10.00': '****1234', '30.00': '****0333' });
  await team.finance.call('payPaymentRun', paying(run));
  const paid = await exported(team.finance, 'payouts', '2027-02-01', '2027-02-01');
  expect(accounts(paid)).toEqual({ ...accounts(sent), '20.00': '****0222' });
  expect(JSON.stringify([sent, paid])).not.toMatch(/Appendix|child/);
});

test('a run remembers its first export, and the log has every one', async ({ company, team }) => {
  const colleague = await company.hire({ roles: ['finance'] });
  const run = await team.finance.call('startPaymentRun', choosing(await waitingWithdrawal(team, '50')));
  for (const person of [team.finance, colleague]) await person.call('exportPaymentRun', naming(run));

  expect((await colleague.call('getPaymentRun', naming(run))).exportedByName).toBe('Finance Officer');
  expect(await company.db.selectFrom('auditLog').select(['subject', 'became']).execute()).toEqual(
    Array(2).fill({ subject: 'Payment run 1', became: '1 payout, SGD 50.00' }),
  );
});

test('a run of everything stops at its limit, and the rest goes on waiting', async ({ company, team }) => {
  await sql`
    with filed as (
      insert into requests (id, target_type, user_id, status, amount, created_at, submitted_at)
      select gen_random_uuid(), 'withdrawal', ${team.staff.id}, 'pending', 0.10, '2027-01-31', '2027-01-31'
      from generate_series(0, ${MOST_IN_A_RUN}::integer)
      returning id
    )
    insert into withdrawals select id, '1234' from filed`.execute(company.db);

  const paid = await team.finance.call('payPaymentRun', paying(await team.finance.call('startPaymentRun')));
  expect(paid).toMatchObject({ count: MOST_IN_A_RUN, total: '50.00' });
  expect(await waiting(team.finance)).toHaveLength(1);
});
