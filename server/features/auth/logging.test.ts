import { clientFor } from '@lanyard/test/server/client';
import { test } from '@lanyard/test/server/fixtures';
import { medicalBill } from '@lanyard/test/server/leave-steps';
import { about, startSignIn, workAccountProof } from '@lanyard/test/server/steps';
import { sql } from 'kysely';
import { beforeEach, expect, vi } from 'vitest';

const MEDICAL_TEXT = 'Appendix operation';

// The harness prints every 500 response, and these tests cause them on purpose.
beforeEach(() => {
  const consoleError = vi.spyOn(console, 'error').mockReturnValue();
  return () => consoleError.mockRestore();
});

/** The log without `time` and `pid`, whose digits could match a code by chance. */
function getLogText({ logged }) {
  return JSON.stringify(logged.map((line) => ({ ...JSON.parse(line), time: undefined, pid: undefined })));
}

/** Makes every write to `table` fail with an error whose `detail` quotes the row. */
function rejectWrites({ db }, table: string) {
  return sql`alter table ${sql.table(table)} add constraint injected_failure check (false) not valid`.execute(
    db,
  );
}

test('a sign-in with refused and repeated steps logs no token or code', async ({ company }) => {
  const { stranger, url } = company;
  const user = await company.hire();
  const proof = await workAccountProof(company, user.email);
  const { idToken } = proof.body;
  await stranger.refusal('proveWorkAccount', { body: { ...proof.body, idToken: `${idToken}x` } });
  const { challengeId } = await stranger.call('proveWorkAccount', proof);
  await stranger.refusal('proveWorkAccount', proof);

  const code = company.lastCode(user);
  await stranger.refusal('confirmCode', { body: { challengeId, code: `${code}0` } });
  const { token } = await stranger.call('confirmCode', { body: { challengeId, code } });
  await stranger.refusal('confirmCode', { body: { challengeId, code } });
  await clientFor(url, token).refusal('listUsers');

  for (const secret of [idToken, code, token]) expect(getLogText(company)).not.toContain(secret);
});

test('a database failure after the ID token is logged without the token or the code', async ({ company }) => {
  const user = await company.hire();
  const proof = await workAccountProof(company, user.email);
  await rejectWrites(company, 'challenges');
  await company.stranger.refusal('proveWorkAccount', proof);

  expect(getLogText(company)).toContain('injected_failure');
  for (const secret of [proof.body.idToken, company.lastCode(user)])
    expect(getLogText(company)).not.toContain(secret);
});

test('a database failure after the right code is logged without the code', async ({ company }) => {
  const body = await startSignIn(company, await company.hire());
  await rejectWrites(company, 'sessions');
  await company.stranger.refusal('confirmCode', { body });

  expect(getLogText(company)).toContain('injected_failure');
  expect(getLogText(company)).not.toContain(body.code);
});

test('an SMS gateway failure is logged without the text message', async ({ company }) => {
  const user = await company.hire();
  company.inbox.down.sms = true;
  await user.refusal('recheck');

  expect(getLogText(company)).toContain('status 503');
  expect(getLogText(company)).not.toContain('is your Lanyard code');
});

test('a database failure on a medical request is logged without its text or the session token', async ({
  company,
  team: { staff },
}) => {
  await rejectWrites(company, 'medicalRequests');
  await staff.refusal('requestMedical', await medicalBill(staff, '50', { description: MEDICAL_TEXT }));

  expect(getLogText(company)).toContain('injected_failure');
  for (const secret of [MEDICAL_TEXT, staff.token]) expect(getLogText(company)).not.toContain(secret);
});

test('a failed mail about a medical request is logged without its text or comment', async ({
  company,
  team: { staff, manager },
}) => {
  const request = await staff.call(
    'requestMedical',
    await medicalBill(staff, '50', { description: MEDICAL_TEXT }),
  );
  await manager.call('rejectRequest', about(request, `${MEDICAL_TEXT} is insured`));
  company.inbox.down.mail = true;
  await company.runJobs();

  expect(getLogText(company)).toContain('Try later');
  expect(getLogText(company)).not.toContain(MEDICAL_TEXT);
});
