import { dayOf, shiftDay, yearOf } from '@lanyard/core/rules/calendar';
import type { TargetType } from '@lanyard/core/rules/kinds';
import type { Client } from '../server/client';

export type UserName = 'staff' | 'manager' | 'finance' | 'admin';
type ApiClient = Pick<Client, 'call'> & { id: string };

function findItem<Item>({ items }: { items: Item[] }, fields: Partial<Item>): Item {
  const item = items.find((candidate) =>
    Object.entries(fields).every(([key, value]) => candidate[key as keyof Item] === value),
  );
  if (!item) throw new Error(`No item in the demo company matches ${JSON.stringify(fields)}`);
  return item;
}

async function prepareStaffParams(staff: ApiClient, today: string) {
  const requests = await staff.call('listRequests');
  const lead = findItem(await staff.call('listLeads'), { company: 'Harbour Cold Stores' });
  const meetings = await staff.call('listMeetings', { params: { id: lead.id } });
  const draft = await staff.call('createClaim', {
    body: { category: 'travel', amount: '12.40', expenseDate: today, description: 'Parking', photoIds: [] },
  });
  return {
    autoClosedRecordId: findItem(await staff.call('listAttendance'), { autoClosed: true }).id,
    draftClaimId: draft.id,
    pendingClaimId: findItem(requests, { targetType: 'claim', status: 'pending' }).targetId,
    rejectedClaimId: findItem(requests, { targetType: 'claim', status: 'rejected' }).targetId,
    pendingLeaveId: findItem(requests, { targetType: 'leave', status: 'pending' }).targetId,
    leadId: lead.id,
    meetingId: findItem(meetings, { title: 'Go through the quote' }).id,
  };
}

async function prepareManagerParams(manager: ApiClient) {
  const inbox = await manager.call('listApprovals');
  const findRequestId = (targetType: TargetType, requesterName: string) =>
    findItem(inbox, { targetType, requesterName }).targetId;
  return {
    inboxClaimId: findRequestId('claim', 'Demo Electrician'),
    inboxLeaveId: findRequestId('leave', 'Demo Surveyor'),
    inboxOvertimeId: findRequestId('overtime', 'Demo Surveyor'),
    inboxMedicalId: findRequestId('medical', 'Demo Welder'),
    inboxCorrectionId: findRequestId('correction', 'Demo Electrician'),
    mockedRecordId: findItem(await manager.call('listRecordsToReview'), { mocked: true }).id,
  };
}

async function prepareFinanceParams(finance: ApiClient) {
  const runs = await finance.call('listPaymentRuns');
  const openRunId = findItem(runs, { status: 'open' }).id;
  await finance.call('exportPaymentRun', { params: { id: openRunId } });
  return {
    openRunId,
    paidRunId: findItem(runs, { status: 'paid' }).id,
    withdrawalId: findItem(await finance.call('listPayouts'), { amount: '145.00' }).id,
  };
}

async function prepareAdminParams(admin: ApiClient) {
  const people = await admin.call('listUsers');
  return {
    staffId: findItem(people, { displayName: 'Demo Staff' }).id,
    leaverId: findItem(people, { active: false }).id,
    siteId: findItem(await admin.call('listSites'), { name: 'South Quay' }).id,
    leaveTypeId: findItem(await admin.call('listLeaveTypes'), { name: 'Annual' }).id,
  };
}

/** Gives the checklist a user without a manager and a request without an approver. */
async function createStrandedRequest(admin: ApiClient, requester: ApiClient, today: string) {
  await admin.call('updateUser', { params: { id: requester.id }, body: { managerId: null } });
  await requester.call('requestOvertime', {
    body: { date: shiftDay(today, -3), startTime: '18:00', endTime: '20:00', reason: 'Month-end close' },
  });
}

/**
 * Adds to a seeded demo company the records that the catalogue needs. Returns the signed-in users and the
 * parameters of the catalogue's paths. `login` returns the API client of the user with that e-mail address.
 */
export async function prepareScreenData<User extends ApiClient>(login: (email: string) => Promise<User>) {
  const users: Record<UserName, User> = {
    staff: await login('staff@example.com'),
    manager: await login('manager@example.com'),
    finance: await login('finance@example.com'),
    admin: await login('admin@example.com'),
  };
  const today = dayOf((await users.staff.call('getHome')).now);
  await createStrandedRequest(users.admin, await login('payroll@example.com'), today);
  const params = {
    year: yearOf(today),
    ...(await prepareStaffParams(users.staff, today)),
    ...(await prepareManagerParams(users.manager)),
    ...(await prepareFinanceParams(users.finance)),
    ...(await prepareAdminParams(users.admin)),
  };
  return { users, params };
}

export type PathParams = Awaited<ReturnType<typeof prepareScreenData>>['params'];
