import { expect } from 'vitest';
import { addLead, addMeeting } from '../server/leads';
import { testContract } from './contract';

testContract('a moved lead is listed and totalled under its new stage', async ({ staff }) => {
  const lead = await addLead(staff, { estValue: '4800' });
  await addLead(staff, { company: 'Müller Bau' });
  await staff.call('editLead', { params: lead, body: { stage: 'proposal' } });
  const { items, stages } = await staff.call('listLeads', { query: { stage: 'proposal' } });
  expect(items).toMatchObject([{ id: lead.id }]);
  expect(stages).toContainEqual({ stage: 'proposal', count: 1, total: '4800.00' });
});

testContract('a search ignores case and accents', async ({ staff }) => {
  await addLead(staff);
  const { id } = await addLead(staff, { company: 'Müller Bau' });
  expect(await staff.call('listLeads', { query: { q: 'muller' } })).toMatchObject({ items: [{ id }] });
});

testContract('a lead with the same phone number is reported as similar', async ({ staff }) => {
  const { id } = await addLead(staff, { phone: '+65 6123 4567' });
  const { items } = await staff.call('listSimilarLeads', { query: { phone: '61234567' } });
  expect(items).toMatchObject([{ id, same: ['phone'] }]);
});

testContract('a lead is a 404 for anyone but its owner', async ({ staff, manager }) => {
  const lead = await addLead(staff);
  expect(await manager.refusal('getLead', { params: lead })).toMatchObject({ status: 404 });
});

testContract('the next meeting is the one that starts first', async ({ staff }) => {
  const lead = await addLead(staff);
  await addMeeting(staff, lead);
  const { id } = await addMeeting(staff, lead, { title: 'Quote' });
  await staff.call('editMeeting', { params: { id }, body: { startAt: '2027-02-01T05:00:00Z' } });
  expect(await staff.call('getLead', { params: lead })).toMatchObject({ nextMeeting: { id } });
  expect(await staff.call('getHome')).toMatchObject({ nextMeeting: { id } });
});

testContract('a deleted meeting leaves its lead’s list', async ({ staff }) => {
  const lead = await addLead(staff);
  const remainingMeeting = await addMeeting(staff, lead);
  await staff.call('deleteMeeting', { params: await addMeeting(staff, lead) });
  expect(await staff.call('listMeetings', { params: lead })).toMatchObject({ items: [remainingMeeting] });
});

testContract('deleting a lead deletes its meetings', async ({ staff }) => {
  const lead = await addLead(staff);
  const meeting = await addMeeting(staff, lead, { deviceEventId: '7' });
  expect(await staff.call('deleteLead', { params: lead })).toEqual({ meetings: [meeting] });
  expect(await staff.refusal('getMeeting', { params: meeting })).toMatchObject({ status: 404 });
});
