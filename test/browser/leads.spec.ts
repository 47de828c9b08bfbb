import { addLead, addMeeting } from '../server/leads';
import { expect, test } from './fixtures';
import { dropNextResponse } from './network';

test.use({ timezoneId: 'Asia/Singapore' });

const meetingsOf = async (person, { id }) => (await person.call('listMeetings', { params: { id } })).items;

test('acceptance 11: a lead moves to proposal, and its meeting is saved with no device event', async ({
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(team.staff);
  await phone.tap('Leads');
  await phone.sees('No leads yet');
  await phone.tap('New lead');
  await phone.type('Company', 'Harbour Cranes');
  await phone.type('Contact name', 'Head Buyer');
  await phone.type('Estimated value (optional)', '4800');
  await phone.tap('Save lead');
  await phone.sees('No meetings yet');
  await phone.tap('Proposal', 'radio');
  await phone.sees('Moved to Proposal');

  await phone.tap('Schedule meeting');
  await phone.sees('saved without a calendar event');
  await phone.type('Title', 'Site walk');
  await phone.tap('Save meeting');
  await phone.sees('Monday, 10:00 – 11:00');

  await phone.tap('Back');
  await phone.sees('No leads under New');
  await phone.tap(/^Proposal/, 'tab');
  await phone.sees(/Proposal · 1 leadSGD 4,800\.00/);
  await expect(phone.control(/^Harbour Cranes.*1 Feb 2027, 10:00 · Site walk/)).toBeVisible();
  const [lead] = (await team.staff.call('listLeads', { query: { stage: 'proposal' } })).items;
  expect(await meetingsOf(team.staff, lead)).toMatchObject([{ title: 'Site walk', deviceEventId: null }]);
});

test('an edit after a lost response is reported as missing, and stays in the form', async ({
  team,
  phoneOf,
}) => {
  const phone = await phoneOf(team.staff, '/leads');
  await phone.tap('New lead');
  await phone.type('Company', 'Harbour Cranes');
  await phone.type('Contact name', 'Head Buyer');
  await dropNextResponse(phone.page, '**/api/leads');
  await phone.tap('Save lead');
  await phone.sees(/offline|cannot be reached/);

  await phone.type('Notes (optional)', 'Call on Friday');
  await phone.tap('Save lead');
  await phone.sees('Your earlier try did go through');
  await expect(phone.field('Notes (optional)')).toHaveValue('Call on Friday');
  expect((await team.staff.call('listLeads')).items).toMatchObject([{ notes: '' }]);
});

test('two taps move a lead from its row, and a third undoes it', async ({ team, phoneOf }) => {
  await addLead(team.staff);
  const phone = await phoneOf(team.staff, '/leads');
  await phone.tap('Move Harbour Cranes');
  await phone.tap('Lost', 'radio');
  await phone.sees('No leads under New');
  await phone.tap('Undo');
  await phone.sees('New · 1 lead');
});

test('a search leads to the stage that holds the match', async ({ team, phoneOf }) => {
  await addLead(team.staff);
  await addLead(team.staff, { company: 'Müller Bau', stage: 'won' });
  const phone = await phoneOf(team.staff, '/leads');
  await phone.type('Search leads', 'muller');
  await phone.tap('Look under Won');
  await phone.sees('Müller Bau');
  await phone.type('Search leads', 'nobody');
  await phone.sees('No leads match');
});

test('a company or phone that I already have is warned of, and saves all the same', async ({
  team,
  phoneOf,
}) => {
  await addLead(team.staff, { phone: '+65 6123 4567', stage: 'won' });
  const phone = await phoneOf(team.staff, '/leads/new');
  await phone.type('Company', 'harbour cranes ltd');
  await phone.sees('You already have a lead with this company: Harbour Cranes, under Won');
  await phone.type('Phone (optional)', '61234567');
  await phone.sees('with this phone');
  await phone.type('Phone (optional)', '61234568');
  await phone.doesNotSee('with this phone');
  await phone.type('Contact name', 'Yard Manager');
  await phone.tap('Save lead');
  await phone.sees('Lead saved');
});

test('a lead and its meeting are edited, and then deleted', async ({ team, phoneOf }) => {
  const lead = await addLead(team.staff);
  await addMeeting(team.staff, lead, { deviceEventId: '7' });
  const phone = await phoneOf(team.staff, '/leads');
  await phone.tap(/^Harbour Cranes/);
  await phone.tap('Edit lead');
  await phone.type('Notes (optional)', 'Wants night work');
  await phone.tap('Save lead');
  await phone.sees(/NotesWants night work/);

  await phone.tap(/Site walk/);
  await phone.tap('30 min', 'radio');
  await phone.tap('Save meeting');
  await phone.tap(/Tuesday, 10:00 – 10:30/);
  expect(await meetingsOf(team.staff, lead)).toMatchObject([{ deviceEventId: '7' }]);
  await phone.type('Title', 'Half typed');
  await phone.tap('Delete meeting');
  await phone.tap('Delete');
  await phone.sees('No meetings yet');

  await phone.tap('Delete lead');
  await phone.sees('Delete Harbour Cranes?');
  await phone.tap('Delete');
  await phone.sees('No leads yet');
});

test('with no signal a listed lead still opens, but cannot be moved', async ({ team, phoneOf }) => {
  await addLead(team.staff, { phone: '+65 6123 4567' });
  const phone = await phoneOf(team.staff, '/leads');
  await phone.sees('Head Buyer');
  await phone.page.context().setOffline(true);
  await phone.tap(/^Harbour Cranes/);
  await phone.sees('+65 6123 4567');
  await phone.sees('The stage can be changed once the signal is back');
});

test('a wide browser has a column for each stage, with its count and total', async ({
  company,
  team,
  phoneOf,
}) => {
  await addLead(team.staff, { estValue: '10.10' });
  await addLead(team.staff, { company: 'Quay Foods', stage: 'won', estValue: '20.20' });
  const phone = await phoneOf(team.staff, '/leads');
  await phone.page.setViewportSize({ width: 1280, height: 800 });
  await expect(phone.control('Won', 'region')).toContainText('Won · 1 leadSGD 20.20');
  company.wait(1000);
  await phone.tap('Move Harbour Cranes');
  await phone.tap('Won', 'radio');
  await expect(phone.control('Won', 'region')).toContainText('Won · 2 leadsSGD 30.30Harbour Cranes');
  await expect(phone.control('New', 'region')).toContainText('No leads');
});

test.describe('on a phone in Toronto', () => {
  test.use({ timezoneId: 'America/Toronto' });

  test('a meeting is typed and shown in Toronto’s time', async ({ team, phoneOf }) => {
    const lead = await addLead(team.staff);
    const phone = await phoneOf(team.staff, `/leads/${lead.id}`);
    await phone.tap('Schedule meeting');
    await phone.type('Title', 'Call');
    await phone.type('Date', '2027-03-14');
    await phone.type('Start', '02:30');
    await phone.tap('Save meeting');
    await phone.sees('The clocks go forward that day, so there is no 02:30');
    await phone.type('Start', '20:00');
    await phone.tap('Save meeting');
    await phone.sees('Sunday, 20:00 – 21:00');
    expect(await meetingsOf(team.staff, lead)).toMatchObject([{ startAt: '2027-03-15T08:00:00+08:00' }]);
  });
});
