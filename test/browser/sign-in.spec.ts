import { expect, test } from './fixtures';

test('acceptance 1: five wrong codes return to Sign-in with a lockout message', async ({
  company,
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(null);
  await phone.passWorkAccount(team.staff);
  await phone.sees('•••• 0002');
  const wrong = company.lastCode(team.staff) === '000000' ? '111111' : '000000';
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await phone.type('Code', wrong);
    await phone.sees(`That code is not right. ${left} left`);
  }
  await phone.type('Code', wrong);

  await phone.sees('Too many wrong codes. Sign-in is locked for 15 minutes');
  await expect(phone.control('Sign in with work account')).toBeVisible();
});

test('a link leads through sign-in to its screen, and a reload costs no SMS', async ({
  company,
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(null, '/wallet');
  await phone.passWorkAccount(team.staff);
  await expect(phone.control(/^Resend in \d+ s$/)).toBeDisabled();
  await phone.type('Code', company.lastCode(team.staff));
  await phone.sees('Available balance');

  await phone.page.reload();
  await phone.sees('Available balance');
  expect(company.inbox.messages).toHaveLength(1);
  const cookie = (await phone.page.context().cookies()).find(({ name }) => name === 'lanyard_session');
  expect(cookie).toMatchObject({ httpOnly: true, secure: true, sameSite: 'Strict' });
  expect(await phone.page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(
    cookie.value,
  );
});

test('Resend counts down to a deadline, also while the app is suspended', async ({
  company,
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(null);
  const sentAtMs = Date.now();
  await phone.page.clock.setFixedTime(sentAtMs);
  await phone.passWorkAccount(team.staff);
  await expect(phone.control('Resend in 60 s')).toBeDisabled();

  await phone.page.clock.setFixedTime(sentAtMs + 45_000);
  await expect(phone.control('Resend in 15 s')).toBeDisabled();

  await phone.page.clock.setFixedTime(sentAtMs + 60_000);
  company.wait(60_000);
  await phone.tap('Resend');
  await expect.poll(() => company.inbox.messages).toHaveLength(2);
});

test('after a sign-out, the next user starts on Home', async ({ company, team, phoneOf }) => {
  const phone = await phoneOf(team.staff, '/profile');
  await phone.tap('Sign out');

  await phone.passWorkAccount(team.manager);
  await phone.sees('Confirm it is you');
  await phone.type('Code', company.lastCode(team.manager));

  await phone.sees('My work');
});
