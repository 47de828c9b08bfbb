import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { deviceLocation } from '@/services/location';
import { startCompany } from './company';
import { suspendApp } from './native-events';
import { openAppAs, sees, tap } from './phone';

jest.mock('expo-location');

function mockLocationModule({ isOn = true, permission = {}, position = new Promise(() => undefined) }) {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isOn);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ status: 'granted', ...permission });
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(position);
}

test.each([
  [{ permission: { status: 'denied' } }, 'Allow location in Settings'],
  [{ permission: { ios: { accuracy: 'reduced' } } }, 'Turn on precise location'],
  [{ permission: { android: { accuracy: 'coarse' } } }, 'Turn on precise location'],
  [{ isOn: false }, 'Location is switched off'],
])('location %j is explained, leads to settings, and is read again on return', async (state, help) => {
  const company = await startCompany();
  await company.ask('addSite');
  const location = { ...deviceLocation, openSettings: jest.fn() };
  mockLocationModule(state);
  await openAppAs(company, await company.hire(), 'clock', { location });
  await sees(help);
  await tap('Open settings');
  expect(location.openSettings).toHaveBeenCalled();

  mockLocationModule({ position: { coords: { latitude: 1.3, longitude: 103.8, accuracy: 9 } } });
  suspendApp(0);
  await sees('In range');
});

test('an expired one-time location grant prompts again, once per launch', async () => {
  const permission = { status: 'denied', canAskAgain: true };
  mockLocationModule({ permission });
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission);
  await deviceLocation.locate();
  await deviceLocation.locate();
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('the wait for a fix that never comes ends at 20 s', async () => {
  mockLocationModule({});
  jest.useFakeTimers();
  const answered = jest.fn();
  void deviceLocation.locate().then(answered);
  await jest.advanceTimersByTimeAsync(19_999);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  jest.useRealTimers();
  expect(answered).toHaveBeenCalledWith({ problem: 'no-fix' });
});

test('a push message shows a banner, refreshes the lists, and opens its request on a tap', async () => {
  const company = await startCompany();
  const worker = await company.hire();
  const push = { register: jest.fn(async () => undefined), onMessage: jest.fn(() => () => undefined) };
  await openAppAs(company, worker, 'claims', { push });
  await sees('No claims yet');
  expect(push.register).toHaveBeenCalledWith({ id: worker.id, email: worker.email });

  const { id } = await worker.call('createClaim', { body: { amount: '7' } });
  push.onMessage.mock.lastCall[0]({ title: 'News of your claim', target: { targetType: 'claim', id } });
  await sees('News of your claim');
  await tap('Open');
  await screen.findByRole('button', { name: 'Edit draft' });
  await tap('Back');
  await screen.findByRole('button', { name: /SGD 7\.00/ });
});
