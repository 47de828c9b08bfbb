import { drawReceipt } from '@lanyard/dev/server/demo/receipt';
import { workShift } from '../server/approval-steps';
import { leaveOffice } from '../server/leave-steps';
import { fundWallet } from '../server/steps';
import { expect, test } from './fixtures';

test('a claimant is warned of their duplicate and may submit it, and the manager sees the evidence', async ({
  company,
  team,
  phoneOf,
}) => {
  await workShift(company, team.staff, await company.addSite(), '2027-02-01T09:00', '2027-02-01T17:30');
  const receipt = { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await drawReceipt() };
  const phone = await phoneOf(team.staff, '/claims/new');
  async function submitWithReceipt() {
    await phone.chooseFiles('Gallery', [receipt]);
    await expect(phone.control('Remove photo 1')).toBeVisible();
    await phone.tap('Submit');
    await phone.sees('Claim submitted');
  }
  await phone.type('Amount', '18.50');
  await submitWithReceipt();

  let lookUps = 0;
  await phone.open('/claims');
  phone.page.on('request', (request) => (lookUps += Number(request.url().includes('/claims/by-date/'))));
  await phone.tap('New claim');
  await phone.field('Amount').pressSequentially('18,5');
  await phone.sees('You already have a claim of this date and amount, which is pending');
  await phone.field('Amount').press('1');
  await phone.doesNotSee('You already have a claim');
  await phone.field('Amount').press('Backspace');
  expect(lookUps).toBe(1);
  await submitWithReceipt();

  const manager = await phoneOf(team.manager, '/approvals');
  await manager.tap(/Possible duplicate.*Photo used twice/);
  await manager.sees('Filed 0 m from North Yard, within the site. The position came from a browser');
  await manager.sees('Clocked in at North Yard on 1 Feb 2027 from 09:00 to 17:30.');
  await manager.sees('The same image was used on their claim of SGD 18.50');
  const [earlier] = (await team.manager.call('listApprovals')).items;
  await manager.tap(/They have another claim of the same date and amount/);
  await expect(manager.page).toHaveURL(`${company.url}/requests/claim/${earlier.targetId}`);
});

test('overtime is drawn over the hours clocked', async ({ company, team, phoneOf }) => {
  await workShift(company, team.staff, await company.addSite(), '2027-02-01T09:00', '2027-02-01T19:00');
  await company.travelTo('2027-02-02T09:00:00+08:00');
  await team.staff.call('requestOvertime', {
    body: { date: '2027-02-01', startTime: '18:00', endTime: '21:30' },
  });

  const phone = await phoneOf(team.manager, '/approvals');
  await phone.tap(/Hours not clocked/);
  await phone.sees('2.50 hours of the time asked for are outside the hours clocked.');
  await expect(phone.control('Asked for: 18:00 – 21:30. Clocked: 09:00 – 19:00', 'img')).toBeVisible();
});

test('leave shows the balance afterwards and who else is off', async ({ company, team, phoneOf }) => {
  const teammate = await company.hire({ displayName: 'Crane Driver', managerId: team.manager.id });
  const { grant, leave } = await leaveOffice(company);
  await grant(14);
  await teammate.call('requestLeave', leave('2027-02-10'));
  await team.staff.call('requestLeave', leave('2027-02-08', '2027-02-12'));

  const phone = await phoneOf(team.manager, '/approvals');
  await phone.tap(/Crane Driver.*Others off/);
  await phone.tap('Approve 1 day');
  await phone.sees('Crane Driver is off on 10 Feb 2027.');
  await phone.sees('Approving this leaves 9 of their 14 days for 2027.');
});

test('finance is told that the bank account was changed before a withdrawal', async ({
  company,
  team,
  phoneOf,
}) => {
  await fundWallet(team, '120');
  const admin = await company.hire({ roles: ['admin'] });
  await admin.call('updateUser', { params: { id: team.staff.id }, body: { bankLast4: '9876' } });
  await team.staff.call('requestWithdrawal', { body: { amount: '100' } });

  const phone = await phoneOf(team.finance, '/approvals');
  await phone.tap(/Details changed/);
  await phone.sees('Their bank account was changed on 1 Feb 2027.');
  await expect(phone.control('Mark SGD 100.00 paid')).toBeEnabled();

  await phone.open('/payouts');
  await expect(phone.control(/Details changed/, 'checkbox')).toBeVisible();
});
