import { workSite } from '../server/attendance-steps';
import { about } from '../server/steps';
import { expect, test } from './fixtures';

test('the mail about an auto-closed record leads to putting it right', async ({ company, team, phoneOf }) => {
  const site = await workSite(company);
  await site.clockIn(team.staff, '2027-02-01 22:00');
  await site.clockIn(team.staff, '2027-02-02 22:00');
  await company.runJobs();
  const link = new URL(company.mailTo(team.staff)[0].text.match(/http\S+/)[0]).pathname;

  const phone = await phoneOf(team.staff, link);
  await phone.type('End time', '06:30');
  await phone.type('Reason', 'Battery ran out');
  await phone.tap('Send to my manager');
  await phone.sees('The end must be after the start');
  await phone.tap('Next day', 'radio');
  await phone.doesNotSee('The end must be after the start');
  await phone.tap('Send to my manager');
  await phone.sees('Correction sent');

  const manager = await phoneOf(team.manager, '/team?view=review');
  await manager.tap(/Site Worker.*Correction pending/);
  await manager.tap('Open the correction');
  await manager.tap('Approve 8 h 30 min');
  await manager.sees('Approved: 8 h 30 min');

  await phone.open(link);
  await phone.sees('Not GPS-verified');
  await phone.sees(/Ended2 Feb 2027, 06:30/);
  await phone.sees(/Auto-closed at2 Feb 2027, 14:00/);
});

test('a missed day is sent from Clock-in, and shows there as not GPS-verified', async ({
  company,
  team,
  phoneOf,
}) => {
  const site = await workSite(company);
  await site.work(team.staff, '2027-01-29 08:00', '2027-01-29 12:00');
  await site.at('2027-02-01 09:00');
  const phone = await phoneOf(team.staff, '/clock');
  await phone.tap('Add a missed day');
  await phone.type('Date', '2027-02-01');
  await phone.type('Start time', '08:00');
  await phone.type('End time', '17:00');
  await phone.type('Reason', 'Phone left at home');
  await phone.tap('Send to my manager');
  await phone.sees('1 Feb 2027, 17:00 is in the future');

  await phone.type('Date', '2027-01-29');
  await phone.tap('Send to my manager');
  await phone.sees('This overlaps the record of 29 Jan 2027, 08:00 – 12:00');
  await phone.type('Date', '2027-01-28');
  await phone.tap('Send to my manager');
  await expect(phone.control(/Missed day.*28 Jan 2027.*Pending/i)).toBeVisible();

  const [{ targetId: id, ...row }] = (await team.manager.call('listApprovals')).items;
  await team.manager.call('approveRequest', about({ ...row, id }));
  await phone.open('/clock');
  await expect(phone.control(/08:00 – 17:00.*Not GPS-verified/i)).toBeVisible();
});
