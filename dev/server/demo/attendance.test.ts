import { beginCall } from '@lanyard/server/platform/call';
import { test } from '@lanyard/test/server/fixtures';
import { expect } from 'vitest';
import { attendance } from './attendance';
import { foundCompany } from './company';
import { setStage } from './stage';

test.for(['2027-02-01T00:00:00+08:00', '2027-02-03T18:59:00+08:00', '2027-02-07T23:59:00+08:00'])(
  'seeded at %s, the demo has people on site, records to review and corrections',
  async (now, { company }) => {
    await company.travelTo(now);
    const call = beginCall(company.services);
    const stage = setStage(call, await foundCompany(call));
    await attendance(stage);

    const [staff, manager] = [stage.people.staff, stage.people.manager].map((user) =>
      stage.as(user, 0, '23:59'),
    );
    expect((await staff('getHome', {})).attendance).toBeNull();
    expect((await staff('listRequests', {})).items).toMatchObject([
      { title: 'Missed day', status: 'approved' },
    ]);
    expect((await manager('listTeam', {})).counts.onSite).toBe(2);
    expect((await manager('listRecordsToReview', {})).items).toMatchObject([
      { displayName: 'Demo Staff', autoClosed: true, pendingCorrectionId: null },
      { displayName: 'Demo Welder', mocked: true },
      { displayName: 'Demo Electrician', pendingCorrectionId: expect.any(String) },
    ]);
  },
);
