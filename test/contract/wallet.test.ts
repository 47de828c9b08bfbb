import { expect } from 'vitest';
import { about, fundWallet, openRequest } from '../server/steps';
import { testContract } from './contract';

/** Credits the staff user's wallet with 120.00, and requests a withdrawal of 100.00 one second later. */
async function createWithdrawal(backend) {
  await fundWallet(backend, '120.00');
  backend.wait(1000);
  return backend.staff.call('requestWithdrawal', { body: { amount: '100.00' } });
}

testContract('a withdrawal above the balance is refused', async (backend) => {
  await fundWallet(backend, '120.00');
  const { message } = await backend.staff.refusal('requestWithdrawal', { body: { amount: '150' } });
  expect(message).toContain('exceeds available balance');
});

testContract('a withdrawal holds its amount while it waits for finance', async (backend) => {
  const withdrawal = await createWithdrawal(backend);
  expect(await openRequest(backend.staff, withdrawal)).toMatchObject({ waitingFor: 'Finance' });
  expect(await backend.staff.call('getWallet')).toMatchObject({ available: '20.00', pending: '100.00' });
});

testContract('a rejected withdrawal releases its amount', async (backend) => {
  await backend.finance.call('rejectRequest', about(await createWithdrawal(backend), 'Account closed'));
  expect(await backend.staff.call('getWallet')).toMatchObject({ available: '120.00' });
});

testContract('wallet entries are listed newest first', async (backend) => {
  await createWithdrawal(backend);
  const { items } = await backend.staff.call('listWalletEntries');
  expect(items).toMatchObject([{ type: 'withdrawal' }, { type: 'credit' }]);
});

testContract('the approved filter includes a paid withdrawal', async (backend) => {
  await backend.finance.call('payRequest', about(await createWithdrawal(backend)));
  const { items } = await backend.staff.call('listRequests', { query: { status: 'approved' } });
  expect(items).toMatchObject([{ status: 'paid' }, { status: 'approved' }]);
});
