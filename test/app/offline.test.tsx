import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { MOST_STORED_CHARACTERS, queryClient } from '@/services/cache';
import { startCompany } from './company';
import { advanceClock, suspendApp } from './native-events';
import { network } from './network';
import { control, doesNotSee, openApp, openAppAs, sees, tap, type } from './phone';

const cacheHolds = (words) =>
  waitFor(async () => expect(await AsyncStorage.getItem('cache')).toContain(words));

async function openClaims() {
  const company = await startCompany();
  const worker = await company.hire();
  await worker.call('createClaim', { body: { description: 'From before' } });
  const device = await openAppAs(company, worker, 'claims');
  await cacheHolds('From before');
  return { company, worker, device };
}

function restartOffline(device, minutes) {
  screen.unmount();
  network.hasSignal = false;
  advanceClock(minutes);
  openApp(device, 'claims');
}

test('a cold start with no signal, within the 30 minutes, shows the cache under the banner with its age', async () => {
  restartOffline((await openClaims()).device, 25);
  await sees('From before');
  await sees(/^Offline$/);
  await sees(/Updated 2\d min ago/);
  await tap('Back');
  await sees('Not clocked in');

  network.hasSignal = true;
  await doesNotSee(/^Offline$/);
});

test('after the 30 minutes it shows nothing stored, but takes a draft, which is sent after the code', async () => {
  const { company, worker, device } = await openClaims();
  restartOffline(device, 30);
  await tap('Start a claim draft');
  await type('Amount', '15');
  await tap('Save draft');
  await sees('Confirm it is you');
  expect(screen.queryByText('From before', { includeHiddenElements: true })).toBeNull();

  network.hasSignal = true;
  await sees('•••• 0001');
  await type('Code', await company.ask('lastCode', worker));
  await sees('SGD 15.00');
  await doesNotSee('Only on this phone');
  const { call } = await company.login(worker.email);
  expect((await call('listClaims')).items).toHaveLength(2);
});

test('29 minutes in the background ask for nothing, and 30 ask for the code over the open form', async () => {
  const { company, worker } = await openClaims();
  await tap('New claim');
  suspendApp(29);
  await type('Amount', '15');

  suspendApp(30);
  await sees('•••• 0001');
  expect(screen.queryByLabelText('Amount')).toBeNull();
  await type('Code', await company.ask('lastCode', worker));
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('15');
});

test('signing out wipes the token, the cache, drafts and photos', async () => {
  const { worker, device } = await openClaims();
  await tap('New claim');
  await tap('Gallery');
  await control('Remove photo 1');
  await type('Amount', '1,234');
  await tap('Back');
  await tap('Back');
  await tap('Profile', 'tab');
  await tap('Sign out');
  await sees('Sign out and lose 1 draft?');
  await tap('Sign out');

  await waitFor(() => expect(worker.call('getMe')).rejects.toThrow('401'));
  expect([await device.vault.read(), await device.photos.keys(), await AsyncStorage.getAllKeys()]).toEqual([
    null,
    [],
    [],
  ]);
});

test('signing out deletes downloaded and imported files', async () => {
  const company = await startCompany();
  const device = await openAppAs(company, await company.hire(), 'profile');
  device.deleteTransferFiles = jest.fn();
  await tap('Sign out');
  await waitFor(() => expect(device.deleteTransferFiles).toHaveBeenCalled());
});

test('the stored cache stays bounded however much is loaded, and keeps Home', async () => {
  await openClaims();
  for (let page = 0; page < 40; page++) {
    advanceClock(0.01);
    await queryClient.fetchQuery({
      queryKey: ['bulk', page],
      queryFn: () => 'x'.repeat(50_000),
      meta: { stored: true },
    });
  }
  await cacheHolds('["bulk",39]');
  const stored = await AsyncStorage.getItem('cache');
  expect(stored.length).toBeLessThan(MOST_STORED_CHARACTERS * 1.02);
  expect(stored).toContain('getHome');
});
