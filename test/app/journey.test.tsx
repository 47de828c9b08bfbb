import { screen } from '@testing-library/react-native';
import { startCompany } from './company';
import { createWorkAccount, standInDevice } from './device';
import { pickDateTime } from './native-events';
import { control, openApp, openAppAs, sees, signIn, tap, type } from './phone';

test('a worker signs in, and the token goes to secure storage', async () => {
  const company = await startCompany();
  const worker = await company.hire();
  const device = standInDevice(company.url, { workAccount: createWorkAccount(company, worker) });
  openApp(device);

  await signIn(company, worker);
  await sees('Not clocked in');
  expect(await device.vault.read()).toHaveLength(43);
});

test('a worker clocks in with two taps, and out again', async () => {
  const company = await startCompany();
  await company.ask('addSite');
  const worker = await company.hire();
  await openAppAs(company, worker);

  await tap('Clock in');
  await sees('In range');
  await tap('Clock in');
  await sees('North Yard, since 09:00');
  await company.ask('wait', 20 * 60_000);
  await tap('Clock out');
  await sees('09:00 – 09:20');
  expect((await worker.call('listAttendance')).items).toMatchObject([{ minutes: 20, fromBrowser: false }]);
});

test('a claim is filed, approved, withdrawn and paid', async () => {
  const company = await startCompany();
  const { staff, manager, finance } = await company.hireTeam();
  await openAppAs(company, staff, 'claims/new');
  await tap('Gallery');
  await control('Remove photo 1');
  await type('Amount', '120');
  await tap('Submit');
  await sees('Claim submitted');

  screen.unmount();
  await openAppAs(company, manager, 'approvals');
  await tap(/Site Worker/);
  await tap('Open photo 1');
  await tap('Close');
  await tap('Approve SGD 120.00');
  await sees('Nothing to decide');

  screen.unmount();
  await openAppAs(company, staff, 'wallet/withdraw');
  await type('Amount', '100');
  await tap('Continue');
  await tap('Withdraw');
  await sees('SGD 100.00 requested');

  screen.unmount();
  await openAppAs(company, finance, 'approvals');
  await tap(/Site Worker/);
  await tap('Mark SGD 100.00 paid');
  await tap('Mark paid');
  await sees('Nothing to decide');
  expect(await staff.call('getWallet')).toMatchObject({ available: '20.00', pending: '0.00' });
});

test('leave is requested with dates from the native picker', async () => {
  const company = await startCompany();
  const admin = await company.hire({ roles: ['admin'] });
  const [{ id: leaveTypeId }] = (await admin.call('listLeaveTypes')).items;
  await admin.call('setEntitlements', { body: { leaveTypeId, year: 2027, entitledDays: 5 } });
  await openAppAs(company, admin, 'leave/new');

  await pickDateTime('Start date', '2027-02-08T00:00');
  await pickDateTime('End date', '2027-02-12T00:00');
  await tap('Submit');
  await sees('5 days of leave requested');
  expect((await admin.call('listLeaveRequests')).items).toMatchObject([
    { startDate: '2027-02-08', endDate: '2027-02-12' },
  ]);
});

test('overtime is requested with a time from the native picker', async () => {
  const company = await startCompany();
  const user = await company.hire();
  await openAppAs(company, user, 'overtime/new');

  await pickDateTime('End time', '2027-02-01T21:30');
  await type('Reason', 'Concrete pour');
  await tap('Submit');
  await sees('3.50 hours of overtime requested');
  expect((await user.call('listOvertime')).items).toMatchObject([{ startTime: '18:00', endTime: '21:30' }]);
});

test('approving a request opens the next one in the inbox', async () => {
  const company = await startCompany();
  const { staff, manager } = await company.hireTeam();
  const hours = { startTime: '18:00', endTime: '20:00' };
  await staff.call('requestOvertime', { body: { ...hours, date: '2027-01-28', reason: 'Concrete pour' } });
  await staff.call('requestOvertime', { body: { ...hours, date: '2027-01-29', reason: 'Crane delivery' } });
  await openAppAs(company, manager, 'approvals');

  await tap(/28 Jan/);
  await sees('Concrete pour');
  await tap('Approve 2.00 hours');
  await sees('Crane delivery');
});
