import { APP_SCHEME } from '@lanyard/core/rules/addresses';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApp } from '@/app/App';
// Jest compiles a module on its first import. Importing this here keeps that time out of the first test.
import '@/app/navigation/deferred-bundle';
import { standInDevice } from './device';

/** Starts the whole app on the device as it was left, by a deep link to `path`. */
export function openApp(device, path = '') {
  jest.spyOn(Linking, 'getInitialURL').mockReturnValue(Promise.resolve(`${APP_SCHEME}://${path}`));
  const App = createApp(device);
  return render(<App />);
}

/** Starts the app on a new device where the person is signed in, and gives the device. */
export async function openAppAs(company, { id, token }, path = '', deviceChanges = {}) {
  const device = standInDevice(company.url, deviceChanges);
  await device.vault.write(token);
  await AsyncStorage.setItem('presence', JSON.stringify({ userId: id, lastSeenAt: Date.now() }));
  openApp(device, path);
  return device;
}

export async function sees(words: string | RegExp) {
  await screen.findAllByText(words, { exact: false });
}

export function doesNotSee(words: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(words, { exact: false }).length).toBe(0));
}

export async function control(name: string | RegExp, options = {}) {
  const { role = 'button', ...state } = options;
  return (await screen.findAllByRole(role, { name, ...state })).at(-1);
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await control(name, { role, disabled: false, busy: false }));
}

export async function type(label: string, value: string) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), value);
}

/** Waits for the code field and enters the last SMS code sent to `user`. */
export async function enterCode(company, user) {
  await screen.findByLabelText('Code');
  await type('Code', await company.ask('lastCode', user));
}

export async function signIn(company, user) {
  await tap('Sign in with work account');
  await enterCode(company, user);
}
