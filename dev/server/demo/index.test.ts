import { digestsTo } from '@lanyard/test/server/approval-steps';
import { startCompany } from '@lanyard/test/server/company';
import { openRequest, signIn } from '@lanyard/test/server/steps';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { seedDemo } from './index';

// New Year's Day, the first minutes of a Monday, and the day on which the clocks go forward.
const SEED_TIMES = [
  { now: '2027-01-01T00:05:00+08:00', timeZone: 'Asia/Singapore' },
  { now: '2027-02-01T00:05:00-05:00', timeZone: 'America/Toronto' },
  { now: '2027-03-28T23:55:00+02:00', timeZone: 'Europe/Berlin' },
];

describe.for(SEED_TIMES)('the demo company seeded at $now', (options) => {
  let company, staff, manager, finance;

  async function signInAs(email: string) {
    const user = await company.db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirst();
    return signIn(company, user);
  }

  async function listInboxWarnings(user) {
    return new Set((await user.call('listApprovals')).items.flatMap(({ warnings }) => warnings));
  }

  beforeAll(async () => {
    company = await startCompany(options);
    await seedDemo(company.services);
    await company.runJobs();
    staff = await signInAs('staff@example.com');
    manager = await signInAs('manager@example.com');
    finance = await signInAs('finance@example.com');
  });
  afterAll(() => company.close());

  test('has warnings on claims, overtime and leave', async () => {
    expect(await listInboxWarnings(manager)).toEqual(
      new Set([
        'Simulated location',
        'Possible duplicate',
        'Photo used twice',
        'Hours not clocked',
        'Others off',
      ]),
    );
  });

  test('has a warning on a withdrawal', async () => {
    expect(await listInboxWarnings(finance)).toEqual(new Set(['Details changed']));
  });

  test('has a pending correction', async () => {
    const { items } = await manager.call('listApprovals', { query: { targetType: 'correction' } });
    expect(items).toHaveLength(1);
  });

  test('has holidays in the current year', async () => {
    expect((await staff.call('listHolidays')).items).toHaveLength(5);
  });

  test('has an acting manager’s decision in a timeline', async () => {
    const oldestRequest = (await staff.call('listOvertime')).items.at(-1);
    const { timeline } = await openRequest(staff, oldestRequest);
    expect(timeline.at(-1)).toMatchObject({ actorName: 'Demo Payroll', actingForName: 'Demo Manager' });
  });

  test('sends the manager a digest', () => {
    expect(digestsTo(company, manager)).toHaveLength(1);
  });

  test('sends the staff member an auto-close notice and no other mail', () => {
    expect(company.mailTo(staff)).toMatchObject([{ subject: expect.stringContaining('did not clock out') }]);
  });
});
