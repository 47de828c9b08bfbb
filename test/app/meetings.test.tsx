import { Linking } from 'react-native';
import { addLead, addMeeting } from '../server/leads';
import { startCompany } from './company';
import { network } from './network';
import { openAppAs, sees, tap, type } from './phone';

/** Numbers its events from 1, as Android does. */
function standInCalendar({ isAllowed = true, isWritable = true } = {}) {
  const events = new Map();
  let lastId = 0;
  const ifAllowed =
    (work) =>
    async (...args) => {
      if (!isAllowed) throw new Error('The calendar permission is missing');
      return work(...args);
    };
  return {
    events: () => [...events.values()],
    isAllowed: async () => isAllowed,
    askToAllow: jest.fn(async () => isAllowed),
    openSettings: jest.fn(),
    add: ifAllowed((event) => {
      if (!isWritable) return null;
      const id = String(++lastId);
      events.set(id, { ...event, id });
      return id;
    }),
    read: ifAllowed((id) => events.get(id) ?? null),
    within: ifAllowed((from, to) =>
      [...events.values()].filter((e) => e.startDate >= from && e.startDate <= to),
    ),
    change: ifAllowed((id, details) => void events.set(id, { ...events.get(id), ...details })),
    remove: ifAllowed((id) => void events.delete(id)),
  };
}

let company, seller, lead;
beforeAll(async () => {
  company = await startCompany();
});
beforeEach(async () => {
  seller = await company.hire();
  lead = await addLead(seller, { phone: '+65 6123 4567', email: 'buyer@example.com' });
});

const openLead = (calendar) => openAppAs(company, seller, `leads/${lead.id}`, { calendar });
const meetings = async () => (await seller.call('listMeetings', { params: { id: lead.id } })).items;

async function fillMeeting({ inCalendar = true } = {}) {
  await tap('Schedule meeting');
  await type('Title', 'Site walk');
  await type('Location (optional)', 'Pier 4');
  if (inCalendar) await tap('Add to device calendar', 'switch');
}

async function schedule(calendar, options) {
  await openLead(calendar);
  await fillMeeting(options);
  await tap('Save meeting');
  await sees('Meeting saved');
}

async function confirmDelete(what) {
  await tap(`Delete ${what}`);
  await tap('Delete');
  await sees(`${what} deleted`);
}

test('an event is added, kept in step with an edit, and removed with its meeting', async () => {
  const calendar = standInCalendar();
  await schedule(calendar);
  const [{ startAt, deviceEventId }] = await meetings();
  const after = (minutes) => new Date(Date.parse(startAt) + minutes * 60_000);
  const event = { id: deviceEventId, startDate: after(0) };
  expect(calendar.events()).toMatchObject([
    { ...event, title: 'Site walk – Harbour Cranes', endDate: after(60), location: 'Pier 4' },
  ]);

  await tap(/Added to your phone’s calendar/);
  await type('Title', 'Quote');
  await type('Location (optional)', '');
  await tap('30 min', 'radio');
  await tap('Save meeting');
  await tap(/Quote/);
  expect(calendar.events()).toMatchObject([
    { ...event, title: 'Quote – Harbour Cranes', endDate: after(30), location: '' },
  ]);

  await confirmDelete('meeting');
  expect([calendar.events(), await meetings()]).toEqual([[], []]);
});

test('turning the choice off removes the event and keeps the meeting', async () => {
  const calendar = standInCalendar();
  await schedule(calendar);
  await tap(/Added to your phone’s calendar/);
  await tap('Add to device calendar', 'switch');
  await tap('Save meeting');
  await tap('Schedule meeting');
  expect(calendar.events()).toEqual([]);
  expect(await meetings()).toMatchObject([{ deviceEventId: null }]);
});

test('the permission is not asked for unless an event is wanted', async () => {
  const calendar = standInCalendar();
  await schedule(calendar, { inCalendar: false });
  expect(calendar.askToAllow).not.toHaveBeenCalled();
  expect(calendar.events()).toEqual([]);
});

test('acceptance 11: with the permission denied, the meeting is saved without an event', async () => {
  const calendar = standInCalendar({ isAllowed: false });
  await schedule(calendar);
  await sees('Meeting saved without a calendar event: calendar access is off');
  await tap('Settings');
  expect(calendar.openSettings).toHaveBeenCalled();
  expect(await meetings()).toMatchObject([{ title: 'Site walk', deviceEventId: null }]);
});

test('with no writable calendar, the meeting is saved without an event', async () => {
  await schedule(standInCalendar({ isWritable: false }));
  await sees('Meeting saved without a calendar event: this phone has no calendar to write to');
  expect(await meetings()).toMatchObject([{ title: 'Site walk', deviceEventId: null }]);
});

test('a save that fails leaves no event, and its retry leaves one', async () => {
  const calendar = standInCalendar();
  await openLead(calendar);
  await sees('No meetings yet');
  await fillMeeting();
  network.hasSignal = false;
  await tap('Save meeting');
  await sees('You are offline');
  expect(calendar.events()).toEqual([]);

  network.hasSignal = true;
  await tap('Save meeting');
  await sees('Meeting saved');
  expect(calendar.events()).toMatchObject([{ id: '1' }]);
  expect(await meetings()).toMatchObject([{ deviceEventId: '1' }]);
});

test('an event that the server could not be told of is taken out again', async () => {
  const calendar = standInCalendar();
  const add = (event) => calendar.add(event).finally(() => (network.hasSignal = false));
  await schedule({ ...calendar, add });
  await sees('Meeting saved without a calendar event');
  expect(calendar.events()).toEqual([]);
  expect(await meetings()).toMatchObject([{ deviceEventId: null }]);
});

test('an unrelated event with the id from another phone is neither changed nor deleted', async () => {
  const calendar = standInCalendar();
  const { startAt } = await addMeeting(seller, lead, { deviceEventId: '1' });
  await addMeeting(seller, lead, { title: 'Quote', deviceEventId: '1' });
  const dentist = { id: '1', title: 'Dentist', notes: null, startDate: new Date(startAt) };
  await calendar.add(dentist);

  await openLead(calendar);
  await tap(/Quote/);
  await tap('Save meeting');
  await sees('Meeting saved');
  expect(calendar.events()).toEqual([dentist, expect.objectContaining({ title: 'Quote – Harbour Cranes' })]);
  await confirmDelete('lead');
  expect(calendar.events()).toEqual([dentist]);
});

test('an event that a synced calendar brought under another id is not added twice', async () => {
  const calendar = standInCalendar();
  const { id, startAt } = await addMeeting(seller, lead, { deviceEventId: '950' });
  await calendar.add({ title: 'As it was', notes: id, startDate: new Date(startAt) });
  await openLead(calendar);
  await tap(/Added to your phone’s calendar/);
  await tap('Save meeting');
  await sees('Meeting saved');
  expect(calendar.events()).toMatchObject([{ id: '1', title: 'Site walk – Harbour Cranes' }]);
});

test('one tap calls or e-mails the contact, and a device that cannot says so', async () => {
  const openURL = jest
    .spyOn(Linking, 'openURL')
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error());
  await openAppAs(company, seller, 'leads');
  await tap('Call Head Buyer');
  await tap('E-mail Head Buyer');
  await sees('This device has no mail app');
  expect(openURL.mock.calls).toEqual([['tel:+6561234567'], ['mailto:buyer@example.com']]);
});
