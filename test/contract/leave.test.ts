import { expect } from 'vitest';
import { annualBalance } from '../server/leave-steps';
import { about } from '../server/steps';
import { testContract } from './contract';

async function buildAnnualLeaveInput(staff, startDate, endDate = startDate) {
  const { leaveTypeId } = await annualBalance(staff);
  return { body: { leaveTypeId, startDate, endDate } };
}

async function requestMondayToFriday(staff) {
  return staff.call('requestLeave', await buildAnnualLeaveInput(staff, '2027-02-08', '2027-02-12'));
}

testContract('the seed has 5 days of annual leave and no holidays', async ({ staff }) => {
  expect(await staff.call('getHome')).toMatchObject({ annualLeaveLeft: 5 });
  expect(await staff.call('listHolidays')).toMatchObject({ items: [] });
});

testContract('Monday to Friday is 5 pending days', async ({ staff }) => {
  await requestMondayToFriday(staff);
  expect(await staff.call('listLeaveRequests')).toMatchObject({ items: [{ days: 5, status: 'pending' }] });
  expect(await staff.call('getHome')).toMatchObject({ annualLeaveLeft: 0, mineWaiting: 1 });
});

testContract('leave above the balance is refused', async ({ staff }) => {
  await requestMondayToFriday(staff);
  const refusal = await staff.refusal('requestLeave', await buildAnnualLeaveInput(staff, '2027-02-15'));
  expect(refusal).toMatchObject({ code: 'insufficient_balance' });
});

testContract('pending leave blocks its dates until it is withdrawn', async ({ staff }) => {
  const leave = await requestMondayToFriday(staff);
  const overlappingInput = await buildAnnualLeaveInput(staff, '2027-02-09');
  expect(await staff.refusal('requestLeave', overlappingInput)).toMatchObject({ code: 'overlap' });
  await staff.call('takeBackRequest', { params: leave });
  expect(await staff.call('requestLeave', overlappingInput)).toMatchObject({ status: 'pending' });
});

testContract('cancelling approved leave returns its days', async ({ staff, manager }) => {
  const leave = await requestMondayToFriday(staff);
  await manager.call('approveRequest', about(leave));
  expect(await annualBalance(staff)).toMatchObject({ usedDays: 5 });
  await staff.call('callOffLeave', { params: leave });
  expect(await annualBalance(staff)).toMatchObject({ usedDays: 0 });
});
