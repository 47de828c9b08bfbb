import { expect } from 'vitest';
import { testContract } from './contract';

const OVERTIME = { date: '2027-02-01', startTime: '18:00', endTime: '21:30' };

testContract('18:00 to 21:30 is 3.5 hours', async ({ staff }) => {
  const { items: sites } = await staff.call('listMySites');
  await staff.call('requestOvertime', { body: { ...OVERTIME, siteId: sites[0].id } });
  expect(await staff.call('listOvertime')).toMatchObject({ items: [{ hours: 3.5 }] });
  expect(await staff.call('getOvertimeTotals')).toMatchObject({ pendingMinutes: 210 });
});

testContract('a second request for one date is refused', async ({ staff }) => {
  await staff.call('requestOvertime', { body: OVERTIME });
  expect(await staff.refusal('requestOvertime', { body: OVERTIME })).toMatchObject({ code: 'date_taken' });
});
