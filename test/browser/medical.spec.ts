import { medicalBill } from '../server/leave-steps';
import { about } from '../server/steps';
import { expect, test } from './fixtures';

test('acceptance 9: with 1500 of 2000 approved, 600 is blocked and 500 is shown as remaining', async ({
  team: { staff, manager },
  phoneOf,
}) => {
  await manager.call(
    'approveRequest',
    about(await staff.call('requestMedical', await medicalBill(staff, '1500'))),
  );
  const phone = await phoneOf(staff);
  await phone.tap('Medical');
  await phone.sees(/Used1,500\.00Pending0\.00Cap2,000\.00/);
  await phone.tap('Request funds');
  await phone.addPhotos();
  await phone.type('Amount', '600');
  await phone.tap('Submit');
  await phone.sees('Amount exceeds the medical cap: 500.00 remaining this year');
  expect((await staff.call('listMedical')).items).toHaveLength(1);

  await phone.type('Amount', '500');
  await phone.tap('Submit');
  await phone.sees(/Remaining in 2027SGD 0\.00/);
});

test('medical text and documents stay on neither the owner’s phone nor the manager’s', async ({
  team,
  phoneOf,
}) => {
  const owner = await phoneOf(team.staff, '/medical');
  await owner.tap('Request funds');
  await owner.tap('Submit');
  await owner.sees('Add at least one supporting document');
  await owner.type('Amount', '321');
  await owner.tap('Spouse', 'radio');
  await owner.type('Description', 'Appendix operation');
  await owner.addPhotos();
  expect((await storedOn(owner)).photos).toBe(1);
  await owner.tap('Submit');
  await owner.sees('SGD 321.00 requested');

  for (const phone of [owner, await phoneOf(team.manager, '/approvals')]) {
    await phone.tap(/Medical funds.*SGD 321\.00/);
    await phone.sees('Appendix operation');
    // Answers are stored together, so once a later one is there, this one has had its chance.
    for (const button of ['Back', 'Back', 'Overtime']) await phone.tap(button);
    await expect.poll(async () => (await storedOn(phone)).text).toContain('approvedMinutes');
    expect(await storedOn(phone)).toEqual({ text: expect.not.stringMatching(/appendix|spouse/i), photos: 0 });
  }
});

async function storedOn({ page }) {
  const [{ localStorage, indexedDB }] = (await page.context().storageState({ indexedDB: true })).origins;
  const records = indexedDB.flatMap(({ stores }) => stores).flatMap((store) => store.records);
  return { text: JSON.stringify(localStorage), photos: records.length };
}
