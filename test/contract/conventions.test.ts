import { expect } from 'vitest';
import { addLead } from '../server/leads';
import { testContract } from './contract';

testContract('only a public route responds without a session', async ({ stranger }) => {
  expect(await stranger.call('getHealth')).toEqual({ status: 'ok' });
  expect(await stranger.refusal('getWallet')).toMatchObject({ status: 401 });
});

testContract('a missing role is a 403', async ({ staff }) => {
  expect(await staff.refusal('listApprovals')).toMatchObject({ status: 403 });
});

testContract('a malformed body or cursor is a 400', async ({ staff }) => {
  expect(await staff.refusal('createLead', { body: {} })).toMatchObject({ status: 400 });
  expect(await staff.refusal('listClaims', { query: { cursor: 'invalid' } })).toMatchObject({ status: 400 });
});

testContract('an upload that is not an image is a 415', async ({ staff }) => {
  const file = { name: 'receipt.jpg', bytes: 'text' };
  expect(await staff.refusal('uploadPhoto', { file })).toMatchObject({ status: 415 });
});

testContract('nextCursor leads to the next page', async ({ staff, wait }) => {
  await addLead(staff, { company: 'Older' });
  wait(1000);
  await addLead(staff, { company: 'Newer' });
  const { nextCursor } = await staff.call('listLeads', { query: { limit: 1 } });
  const lastPage = await staff.call('listLeads', { query: { cursor: nextCursor } });
  expect(lastPage).toMatchObject({ items: [{ company: 'Older' }], nextCursor: null });
});

testContract('a short list takes limit and cursor too', async ({ staff }) => {
  const { items, nextCursor } = await staff.call('listLeaveBalances', { query: { limit: 2 } });
  expect(items).toMatchObject([{ name: 'Annual' }, { name: 'Sick' }]);
  const lastPage = await staff.call('listLeaveBalances', { query: { cursor: nextCursor } });
  expect(lastPage).toMatchObject({ items: [{ name: 'Unpaid' }], nextCursor: null });
});

testContract('all=true returns a short list whole', async ({ staff }) => {
  expect((await staff.call('listMySites', { query: { limit: 1 } })).items).toHaveLength(1);
  expect((await staff.call('listMySites', { query: { limit: 1, all: 'true' } })).items).toHaveLength(2);
});

testContract('a repeated Idempotency-Key returns the first response and has no effect', async ({ staff }) => {
  const input = {
    body: { company: 'Harbour Cranes', contactName: 'Buyer' },
    headers: { 'idempotency-key': 'key' },
  };
  const lead = await staff.call('createLead', input);
  expect(await staff.call('createLead', input)).toEqual(lead);
  expect(await staff.call('listLeads')).toMatchObject({ items: [lead] });
});

testContract('a refused request does not use up its Idempotency-Key', async ({ staff }) => {
  const headers = { 'idempotency-key': 'key' };
  const body = { date: '2027-02-01', startTime: '18:00', endTime: '19:00' };
  await staff.refusal('requestOvertime', { headers, body: { ...body, endTime: '17:00' } });
  expect(await staff.call('requestOvertime', { headers, body })).toMatchObject({ status: 'pending' });
});
