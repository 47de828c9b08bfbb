import { faultsIn, test } from '@lanyard/test/server/imports';
import { annualBalance } from '@lanyard/test/server/leave-steps';
import { about } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

const HEADER = 'E-mail;Leave type;Entitled days;Days already taken';

test('days already taken are kept apart from days approved here', async ({
  desk,
  team: { staff, manager },
}) => {
  const file = (taken: string) => [HEADER, `${staff.email};annual leave;17,5;${taken}`];
  await desk.save('entitlements', file('3'));
  const { leaveTypeId } = await annualBalance(staff);
  const leave = await staff.call('requestLeave', {
    body: { leaveTypeId, startDate: '2027-02-08', endDate: '2027-02-09' },
  });
  await manager.call('approveRequest', about(leave));

  expect((await desk.save('entitlements', file('3'))).counts).toMatchObject({ unchanged: 1 });
  expect((await desk.save('entitlements', file(''))).counts).toMatchObject({ unchanged: 1 });
  expect(await annualBalance(staff)).toMatchObject({ entitledDays: 17.5, usedDays: 5 });

  expect(faultsIn(await desk.preview('entitlements', file('16')))).toEqual([
    expect.stringContaining('cannot be below 18'),
  ]);
  await desk.save('entitlements', file('15,5'));
  expect(await annualBalance(staff)).toMatchObject({ usedDays: 17.5 });
});

test('a person is found by employee number, for any year', async ({ company, desk }) => {
  const ana = await company.hire({ employeeNo: '007' });
  await desk.save('entitlements', ['Employee no,Type,Year,Days', '007,Annual,2028,20']);
  expect(await annualBalance(ana, 2027)).toMatchObject({ entitledDays: 0 });
  expect(await annualBalance(ana, 2028)).toMatchObject({ entitledDays: 20 });
});

test('unknown people and types, odd figures and repeats are refused', async ({ company, desk }) => {
  await company.hire({ employeeNo: '007' });
  const report = await desk.preview('entitlements', [
    'E-mail,Employee number,Leave type,Year,Entitled days',
    'nobody@example.com,,Study,,5',
    ',7,Annual,,5',
    'admin@example.com,007,Annual,,5',
    'admin@example.com,,Annual,,1.3',
    'admin@example.com,,Annual,2027,5',
  ]);
  expect(faultsIn(report)).toEqual(
    [
      /^2 E-mail: Nobody has this address/,
      /^2 Leave type: .*Annual, Sick, Unpaid/,
      /^3 Employee number: .*leading zeros/,
      /^4 Employee number: This is not the number of admin/,
      /^5 Entitled days: Enter whole or half days/,
      /^6 : Row 5 has the same person/,
    ].map((words) => expect.stringMatching(words)),
  );
});

test('the template lists active people, holds no formula, and changes nothing until it is filled in', async ({
  company,
  desk,
}) => {
  await company.hire({ displayName: '=1+1' });
  await company.hire({ active: false });
  const template = await desk.admin.call('getImportTemplate', { params: { kind: 'entitlements' } });
  expect(template.toString()).toContain(`"'=1+1",Annual,2027,,`);
  expect(await desk.save('entitlements', template)).toMatchObject({
    counts: { added: 0, unchanged: 2 },
    unusedColumns: [],
  });
  expect(
    (await desk.save('entitlements', template.toString().replaceAll('2027,,', '2027,14,'))).counts.added,
  ).toBe(2);
});
