import { beginCall, inTransaction } from '@lanyard/server/platform/call';
import { test } from '@lanyard/test/server/fixtures';
import { expect } from 'vitest';
import { foundCompany } from './company';
import { leave } from './leave';
import { setStage } from './stage';

// Every weekday, holidays on both sides of a weekend, and days from which the history crosses New Year.
const DAYS = [
  ['2026-12-17', '2026-12-17'],
  ['2026-12-25', '2026-12-28'],
  ['2026-12-30', '2026-12-30'],
  ['2027-01-03', '2027-01-04'],
  ['2027-01-05', '2027-01-05'],
  ['2027-03-01', '2027-03-01'],
  ['2027-08-07', '2027-08-10'],
];

test.for(DAYS)(
  'seeded on %s, the demo has someone off from %s and a clash to decide',
  async ([today, firstWorkday], { company }) => {
    await company.travelTo(`${today}T00:05:00+08:00`);
    await inTransaction(beginCall(company.services), async (call) =>
      leave(setStage(call, await foundCompany(call))),
    );

    const requests = await company.db.selectFrom('leaveRequests').select(['status', 'startDate']).execute();
    const startsOf = (wanted) =>
      requests.filter(({ status }) => status === wanted).map(({ startDate }) => startDate);
    expect(startsOf('approved')).toContain(firstWorkday);
    expect(startsOf('pending').filter((start) => startsOf('approved').includes(start))).toHaveLength(1);
  },
);
