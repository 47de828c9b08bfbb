import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { startCompany } from './company';
import { createWorkAccount, standInDevice } from './device';
import { advanceClock, emitDeepLink, suspendApp } from './native-events';
import { enterCode, openApp, openAppAs, sees, signIn, tap, type } from './phone';

let company, user;
beforeAll(async () => {
  company = await startCompany();
});
beforeEach(async () => {
  user = await company.hire();
});

async function openSignedOut(path = '') {
  openApp(standInDevice(company.url, { workAccount: createWorkAccount(company, user) }), path);
  await sees('Sign in with work account');
}

test('a link opens its screen in the running app', async () => {
  await openAppAs(company, user);
  await sees('Not clocked in');
  emitDeepLink('claims');
  await sees('No claims yet');
});

test('a link to the server origin, as in an e-mail, opens its screen', async () => {
  await openAppAs(company, user);
  await sees('Not clocked in');
  emitDeepLink('/profile', company.url);
  await sees(user.email);
});

test('the launch link opens after sign-in', async () => {
  await openSignedOut('claims');
  await signIn(company, user);
  await sees('No claims yet');
});

test('a link received while signed out opens after sign-in, despite the sign-in redirect', async () => {
  await openSignedOut();
  emitDeepLink('claims');
  emitDeepLink('auth/callback?code=1');
  await signIn(company, user);
  await sees('No claims yet');
});

test('a link received by an app that started locked opens after the code', async () => {
  const device = await openAppAs(company, user);
  await sees('Not clocked in');
  screen.unmount();
  advanceClock(30);
  openApp(device);
  await sees('Confirm it is you');

  emitDeepLink('claims');
  await enterCode(company, user);
  await sees('No claims yet');
});

test('the launch link is not reopened for the next user', async () => {
  const nextUser = await company.hire();
  await openAppAs(company, user, 'profile', { workAccount: createWorkAccount(company, nextUser) });
  await tap('Sign out');
  await signIn(company, nextUser);
  await sees('Not clocked in');
});

test('an open dialog does not stay above the screen that a link opens', async () => {
  await openAppAs(company, user, 'overtime/new');
  await type('Reason', 'Concrete pour');
  await tap('Back');
  await sees('Discard your changes?');

  emitDeepLink('claims');
  await sees('No claims yet');
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
});

test('a dialog that a link triggers while the app is locked appears only after the code', async () => {
  await openAppAs(company, user, 'overtime/new');
  await type('Reason', 'Concrete pour');
  suspendApp(30);
  await sees('Confirm it is you');

  emitDeepLink('profile');
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
  await enterCode(company, user);
  await sees('Discard your changes?');
});
