import { STAGES } from '@lanyard/core/rules/leads';
import { statusesOf } from '@lanyard/test/server/client';
import { test } from '@lanyard/test/server/fixtures';
import { addLead, addMeeting } from '@lanyard/test/server/leads';
import { expect } from 'vitest';
import { countLeads, handOverLeads } from './hand-over';

const companies = async (person, query) =>
  (await person.call('listLeads', { query })).items.map(({ company }) => company);

async function totals(person, query) {
  const { stages } = await person.call('listLeads', { query });
  return stages.filter(({ count }) => count).map(({ stage, count, total }) => `${stage} ${count} ${total}`);
}

test('each stage’s count and total follow every change', async ({ team: { staff } }) => {
  expect((await staff.call('listLeads')).stages).toEqual(
    STAGES.map((stage) => ({ stage, count: 0, total: '0.00' })),
  );
  const params = { id: (await addLead(staff, { estValue: '10.10' })).id };
  await addLead(staff, { company: 'Quay Foods', estValue: '20,20' });
  await addLead(staff, { company: 'No Value' });
  expect(await totals(staff)).toEqual(['new 3 30.30']);

  await staff.call('editLead', { params, body: { stage: 'won', estValue: '99' } });
  expect(await totals(staff, { stage: 'won' })).toEqual(['new 2 20.20', 'won 1 99.00']);
  expect(await companies(staff, { stage: 'won' })).toEqual(['Harbour Cranes']);
  await staff.call('deleteLead', { params });
  expect(await totals(staff)).toEqual(['new 2 20.20']);
});

test('leads that swap stages at once leave the totals right', async ({ team: { staff } }) => {
  const stages = ['new', 'won', 'new', 'won', 'new', 'won', 'new'];
  const leads = await Promise.all(stages.map((stage) => addLead(staff, { stage, estValue: '1' })));
  const swap = ({ id, stage }) =>
    staff.call('editLead', { params: { id }, body: { stage: stage === 'new' ? 'won' : 'new' } });
  await Promise.all(leads.map(swap));
  expect(await totals(staff)).toEqual(['new 3 3.00', 'won 4 4.00']);
});

test('a change keeps the fields left out, and clears those sent blank', async ({ team: { staff } }) => {
  const lead = await addLead(staff, { stage: 'proposal', phone: '6123 4567', estValue: '5', notes: 'Keen' });
  const edit = (body) => staff.call('editLead', { params: { id: lead.id }, body });
  expect(await edit({})).toEqual(lead);
  expect(await edit({ phone: '', estValue: null })).toEqual({ ...lead, phone: null, estValue: null });

  const meeting = await addMeeting(staff, lead, { location: 'Pier 4', deviceEventId: '7' });
  const move = (body) => staff.call('editMeeting', { params: { id: meeting.id }, body });
  expect(await move({})).toEqual(meeting);
  expect(await move({ startAt: '2027-02-03T01:00:00Z', location: null })).toEqual({
    ...meeting,
    startAt: '2027-02-03T09:00:00+08:00',
    location: null,
  });
});

test('pages hold each lead once, last changed first', async ({ company, team: { staff } }) => {
  const { id } = await addLead(staff, { company: 'A' });
  for (const name of 'BCD') await addLead(staff, { company: name });
  company.wait(1);
  await staff.call('editLead', { params: { id }, body: { notes: 'Rang back' } });

  const first = await staff.call('listLeads', { query: { stage: 'new', limit: 2 } });
  const rest = await staff.call('listLeads', { query: { stage: 'new', limit: 2, cursor: first.nextCursor } });
  expect([...first.items, ...rest.items].map((lead) => lead.company)).toEqual(['A', 'D', 'C', 'B']);
  expect(rest.nextCursor).toBeNull();
});

test('a search needs every word, in any case or accent, and counts what it finds', async ({ team }) => {
  const { staff } = team;
  await addLead(staff, { company: 'Müller Bau', phone: '+65 6123 4567', stage: 'won', estValue: '7' });
  await addLead(staff, { company: 'Quay Foods', email: 'buyer@example.com', notes: 'Wants 10% off' });

  for (const q of ['MULLER', 'bau mül', '61234567', '+656123'])
    expect(await companies(staff, { q })).toEqual(['Müller Bau']);
  for (const q of ['buyer@', '%']) expect(await companies(staff, { q })).toEqual(['Quay Foods']);
  for (const q of ['muller foods', '_', '\\']) expect(await companies(staff, { q })).toEqual([]);
  expect(await totals(staff, { q: 'bau', stage: 'new' })).toEqual(['won 1 7.00']);
});

test('the same company, phone or e-mail is pointed out among my own leads, and still saves', async ({
  team: { staff, manager },
}) => {
  const fields = { company: 'Harbour Cranes Pte. Ltd.', phone: '+65 6123 4567', email: 'Buyer@example.com' };
  const { id } = await addLead(staff, fields);
  const same = async (query, person = staff) =>
    (await person.call('listSimilarLeads', { query })).items.map((lead) => lead.same);

  expect(await same({ company: 'harbour cranes' })).toEqual([['company']]);
  expect(await same({ phone: '61234567', email: 'buyer@EXAMPLE.com' })).toEqual([['phone', 'email']]);
  expect(await same({ company: 'Harbour', phone: '61234568', email: '' })).toEqual([]);
  expect(await same({ ...fields, exceptId: id })).toEqual([]);
  expect(await same(fields, manager)).toEqual([]);
  await addLead(staff, fields);
  expect(await totals(staff)).toEqual(['new 2 0.00']);
});

test('a lead and its meetings are hidden from a manager who is also administrator', async ({ company }) => {
  const boss = await company.hire({ roles: ['approver', 'finance', 'admin'] });
  const seller = await company.hire({ managerId: boss.id });
  const lead = await addLead(seller);
  const meeting = await addMeeting(seller, lead);
  const [ofLead, ofMeeting] = [lead, meeting].map(({ id }) => ({ params: { id } }));

  const statuses = await statusesOf([
    ...['getLead', 'deleteLead', 'listMeetings'].map((name) => boss.send(name, ofLead)),
    ...['getMeeting', 'deleteMeeting'].map((name) => boss.send(name, ofMeeting)),
    boss.send('editLead', { ...ofLead, body: { stage: 'lost' } }),
    boss.send('scheduleMeeting', { ...ofLead, body: meeting }),
    boss.send('editMeeting', { ...ofMeeting, body: { title: 'Mine' } }),
  ]);
  expect(statuses).toEqual(Array(8).fill(404));
  expect(await companies(boss)).toEqual([]);
  expect(await seller.call('getLead', ofLead)).toEqual({ ...lead, nextMeeting: meeting });
});

test('a meeting is the next one until the minute it ends', async ({ company, team: { staff } }) => {
  const lead = await addLead(staff);
  const later = await addMeeting(staff, lead, { startAt: '2027-02-09T10:00:00+08:00' });
  const sooner = await addMeeting(staff, lead, { startAt: '2027-02-01T10:00:00+08:00', durationMin: 1440 });
  async function nextAt(instant) {
    await company.travelTo(instant);
    const [row] = (await staff.call('listLeads')).items;
    const { nextMeeting: onHome } = await staff.call('getHome');
    expect(onHome).toEqual(row.nextMeeting && { ...row.nextMeeting, company: lead.company });
    return row.nextMeeting;
  }
  expect(await nextAt('2027-02-02T09:59:00+08:00')).toEqual(sooner);
  expect(await nextAt('2027-02-02T10:00:00+08:00')).toEqual(later);
  expect(await nextAt('2027-02-09T11:00:00+08:00')).toBeNull();
});

test('deleting a lead deletes its meetings, and names those that had an event', async ({ company, team }) => {
  const lead = await addLead(team.staff);
  await addMeeting(team.staff, lead);
  const inCalendar = await addMeeting(team.staff, lead, { deviceEventId: '7' });
  expect(await team.staff.call('deleteLead', { params: { id: lead.id } })).toEqual({
    meetings: [inCalendar],
  });
  expect(await company.db.selectFrom('meetings').select('id').execute()).toEqual([]);
});

test('a faulty field is refused under its name', async ({ team: { staff } }) => {
  const lead = await addLead(staff);
  const meeting = await addMeeting(staff, lead);
  const faults = [
    ...[{ company: ' ' }, { contactName: 'a\0' }, { phone: 'ask' }, { email: 'a@b' }, { stage: 'warm' }]
      .concat({ estValue: '-1' }, { estValue: '99999999999' }, { notes: 'n'.repeat(4001) })
      .map((body) => ['editLead', lead, body]),
    ...[{ durationMin: 0 }, { durationMin: 1441 }, { startAt: '2027-02-30T10:00:00Z' }, { title: '' }].map(
      (body) => ['editMeeting', meeting, body],
    ),
  ];
  for (const [name, { id }, body] of faults) {
    const { status, fields } = await staff.refusal(name, { params: { id }, body });
    expect([status, ...Object.keys(fields)]).toEqual([400, ...Object.keys(body)]);
  }
});

test('leads that are handed over bring their meetings and totals, but no event ids', async ({
  company: { db },
  team: { staff, manager },
}) => {
  await addLead(manager, { estValue: '1' });
  const meeting = await addMeeting(staff, await addLead(staff, { estValue: '2' }), { deviceEventId: '7' });
  await addLead(staff, { stage: 'lost' });

  expect(await handOverLeads(db, staff.id, manager.id)).toBe(2);
  expect([await countLeads(db, staff.id), await countLeads(db, manager.id)]).toEqual([0, 3]);
  expect(await totals(manager)).toEqual(['new 2 3.00', 'lost 1 0.00']);
  expect(await manager.call('getMeeting', { params: { id: meeting.id } })).toMatchObject({
    deviceEventId: null,
  });
});
