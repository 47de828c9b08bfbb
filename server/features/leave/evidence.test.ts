import { evidenceFor } from '@lanyard/test/server/approval-steps';
import { test } from '@lanyard/test/server/fixtures';
import { leaveOffice } from '@lanyard/test/server/leave-steps';
import { about } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

const NOBODY_OFF = 'Nobody else in the team is off then.';

test('leave shows the balance afterwards in each year that it is charged to', async ({
  company,
  team: { staff, manager },
}) => {
  const { grant, leave } = await leaveOffice(company);
  await grant(4, { year: 2026 });
  await grant(14);
  await manager.call(
    'approveRequest',
    about(await staff.call('requestLeave', leave('2027-03-01', '2027-03-02'))),
  );
  await staff.call('requestLeave', leave('2027-04-01', '2027-04-01', { halfDay: true }));

  const newYear = await staff.call('requestLeave', leave('2026-12-28', '2027-01-05'));
  expect((await evidenceFor(manager, newYear)).notes).toEqual([
    'Approving this leaves 0 of their 4 days for 2026.',
    'Approving this leaves 9 of their 14 days for 2027, with another 0.5 days pending.',
    NOBODY_OFF,
  ]);
});

test('a teammate is named for a shared working day, and not for a shared weekend', async ({
  company,
  team: { staff, manager, finance },
}) => {
  const { grant, leave } = await leaveOffice(company);
  const teammate = await company.hire({ displayName: 'Crane Driver', managerId: manager.id });
  await grant(20);
  const asked = await staff.call('requestLeave', leave('2027-02-08', '2027-02-14'));
  await teammate.call('requestLeave', leave('2027-02-13', '2027-02-15'));
  await finance.call('requestLeave', leave('2027-02-09'));
  expect(await evidenceFor(manager, asked)).toMatchObject({ marks: [], notes: { 1: NOBODY_OFF } });

  const clash = await teammate.call('requestLeave', leave('2027-02-05', '2027-02-08'));
  expect(await evidenceFor(manager, asked)).toMatchObject({
    marks: ['Others off'],
    warnings: ['Crane Driver has also asked to be off on 5 – 8 Feb 2027.'],
    opens: [clash.id],
  });
  await manager.call('approveRequest', about(clash));
  expect((await evidenceFor(manager, asked)).warnings).toEqual(['Crane Driver is off on 5 – 8 Feb 2027.']);
  await teammate.call('callOffLeave', { params: { id: clash.id } });
  expect((await evidenceFor(manager, asked)).marks).toEqual([]);
});

test('while someone stands in, each of the two managers is told only of leave that they may open', async ({
  company,
  team: { staff, manager },
}) => {
  const { grant, leave } = await leaveOffice(company);
  const deputy = await company.hire({ displayName: 'Deputy', roles: ['approver'], managerId: manager.id });
  await grant(20);
  await company.db
    .insertInto('actingManagers')
    .values({ managerId: manager.id, actingId: deputy.id, startDate: '2027-02-01', endDate: '2027-02-01' })
    .execute();
  const [ofStaff, ofDeputy] = await Promise.all(
    [staff, deputy].map((person) => person.call('requestLeave', leave('2027-02-08'))),
  );

  expect((await evidenceFor(deputy, ofStaff)).opens).toEqual([ofDeputy.id]);
  expect(await evidenceFor(manager, ofDeputy)).toMatchObject({
    warnings: ['Someone else in the team has asked for some of these days.'],
    opens: [],
  });
});
