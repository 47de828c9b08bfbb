import { test } from '@lanyard/test/server/administration';
import { submitClaim } from '@lanyard/test/server/steps';
import { expect } from 'vitest';

test('a new limit binds at once, leaves the others alone and is logged', async ({ admin, team }) => {
  const policy = await admin.call('updatePolicy', { body: { claimMaxPerItem: '50,5', minWithdrawal: '10' } });
  expect(policy).toEqual({
    claimMaxPerItem: '50.50',
    minWithdrawal: '10.00',
    medicalAnnualCap: '2000.00',
    supportNote: '',
  });
  await submitClaim(team.staff, { amount: '50.50' });
  await expect(submitClaim(team.staff, { amount: '50.51' })).rejects.toThrow('50.50');
  expect((await admin.call('listAudit')).items).toMatchObject([
    { actorName: 'Office Admin', subject: 'Largest claim', was: 'SGD 1,000.00', became: 'SGD 50.50' },
  ]);
});

test('a negative limit is refused, and an empty change is none', async ({ admin }) => {
  expect(await admin.refusal('updatePolicy', { body: { minWithdrawal: '-1' } })).toMatchObject({
    status: 400,
  });
  expect(await admin.call('updatePolicy', { body: {} })).toEqual(await admin.call('getPolicy'));
});
