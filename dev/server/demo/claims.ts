import type { Claim } from '@lanyard/core/api/claims';
import type { User } from '@lanyard/core/api/home';
import type { ClaimCategory } from '@lanyard/core/rules/claims';
import { drawReceipt } from './receipt';
import { verdictOn, type Stage } from './stage';

const SHOPS: Record<ClaimCategory, string> = {
  travel: 'City Cabs',
  meals: 'Corner Cafe',
  lodging: 'Harbour Inn',
  materials: 'Trade Supplies',
  other: 'Print Shop',
};

export async function fileClaim(
  { as, day, sites }: Stage,
  person: User,
  offset: number,
  category: ClaimCategory,
  amount: string,
  description: string,
  { receipt, mocked }: { receipt?: Buffer; mocked?: boolean } = {},
): Promise<Claim> {
  const act = as(person, offset, '13:10');
  const photo = await act('uploadPhoto', {
    file: { name: 'receipt.jpg', bytes: receipt ?? (await drawReceipt(SHOPS[category], amount)) },
  });
  const { id } = await act('createClaim', {
    body: { category, amount, description, expenseDate: day(offset), photoIds: [photo.id] },
  });
  return act('submitClaim', {
    params: { id },
    body: { lat: sites.bridge.lat + 0.0009, lng: sites.bridge.lng, accuracyM: 18, mocked },
  });
}

export async function claims(stage: Stage): Promise<void> {
  const { as, people } = stage;
  const { staff, manager, finance, electrician } = people;
  const approve = (offset: number, claim: Claim): Promise<unknown> =>
    as(manager, offset)('approveRequest', verdictOn(claim));

  await approve(-23, await fileClaim(stage, staff, -24, 'lodging', '168.00', 'One night near West Depot'));
  const paidOut = await as(staff, -20)('requestWithdrawal', { body: { amount: '150' } });
  await as(finance, -18)('payRequest', verdictOn(paidOut, 'GIRO 20417'));
  await approve(-13, await fileClaim(stage, staff, -15, 'materials', '86.40', 'Drill bits and anchors'));
  const dinner = await fileClaim(stage, staff, -10, 'meals', '54.00', 'Dinner');
  await as(manager, -9)('rejectRequest', verdictOn(dinner, 'Please say who was there and for which job.'));
  await approve(-4, await fileClaim(stage, staff, -5, 'travel', '23.80', 'Taxi to the client’s office'));
  await fileClaim(stage, staff, -1, 'meals', '18.50', 'Lunch during the concrete pour');

  await approve(-7, await fileClaim(stage, electrician, -8, 'materials', '212.90', 'Cable and conduit'));
  await as(electrician, -2)('requestWithdrawal', { body: { amount: '200' } });
}
