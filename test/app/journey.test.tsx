import { screen } from '@testing-library/react-native';
import { startCompany } from './company';
import { standInDevice } from './device';
import { control, openApp, openAppAs, sees, tap, type } from './phone';

test('a worker signs in, and the token goes to secure storage', async () => {
  const company = await startCompany();
  const worker = await company.hire();
  const prepare =
    async ({ nonce }) =>
    () =>
      company.ask('idToken', worker.email, nonce);
  const device = standInDevice(company.url, { workAccount: { prepare } });
  openApp(device);

  await tap('Sign in with work account');
  await sees('•••• 0001');
  await type('Code', await company.ask('lastCode', worker));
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
