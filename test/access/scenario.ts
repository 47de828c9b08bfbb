import { drawReceipt } from '@lanyard/dev/server/demo/receipt';
import sharp from 'sharp';
import { workSite } from '../server/attendance-steps';
import { startCompany, type TestCompany } from '../server/company';
import { addLead, addMeeting } from '../server/leads';
import { about, draftClaim, startSignIn, submitClaim, uploadPhoto, workAccountProof } from '../server/steps';
import { createSnapshot } from './snapshot';

export const TODAY = '2027-02-01';
export const HOLIDAY = '2027-08-09';
export const IMAGE = await sharp(await drawReceipt())
  .resize(30)
  .toBuffer();

/** The free text of the record `name`, and of the comment on its decision. Each occurs in no other record. */
export const getTextMarker = (name: string) => `[text of ${name}]`;
export const getCommentMarker = (name: string) => `[comment on ${name}]`;

async function createUsers({ hire, stranger }: TestCompany) {
  const allRoles = ['approver', 'finance', 'admin'];
  const director = await hire({ roles: ['approver'] });
  const manager = await hire({ roles: ['approver'], managerId: director.id });
  const formerManager = await hire({ roles: ['approver'] });
  return {
    anonymous: stranger,
    suspended: await hire({ roles: allRoles }),
    deactivated: await hire({ roles: allRoles, managerId: director.id }),
    colleague: await hire({ managerId: manager.id }),
    owner: await hire({ managerId: formerManager.id }),
    manager,
    formerManager,
    actingManager: await hire({ roles: ['approver'] }),
    finance: await hire({ roles: ['finance'], managerId: director.id }),
    admin: await hire({ roles: ['admin'] }),
    director,
  };
}

async function createAttendance({ owner, formerManager }, site) {
  const reviewedAttendance = await site.work(owner, '2027-01-25 08:00', '2027-01-25 17:00', { mocked: true });
  await formerManager.call('acceptAttendance', { params: { id: reviewedAttendance.id } });
  return {
    reviewedAttendance,
    autoClosedAttendance: await site.clockIn(owner, '2027-01-28 08:00'),
    openAttendance: await site.clockIn(owner, `${TODAY} 08:00`),
  };
}

/** Requests of every kind and state. `formerManager` decides them, except where a name says otherwise. */
async function createRequests(users, site, leaveTypeId: string) {
  const { owner, formerManager, manager, finance, director, deactivated, admin } = users;
  const requests = {};
  const uploadPhotoIds = async (user) => [(await uploadPhoto(user, IMAGE)).id];

  async function addClaim(name: string, user = owner, saveClaim = submitClaim) {
    const fields = { description: getTextMarker(name), photoIds: await uploadPhotoIds(user) };
    requests[name] = await saveClaim(user, fields);
  }
  async function addMedical(name: string, user = owner) {
    const fields = { description: getTextMarker(name), photoIds: await uploadPhotoIds(user) };
    requests[name] = await user.call('requestMedical', {
      body: { amount: '50', relation: 'child', ...fields },
    });
  }
  async function addWithdrawal(name: string, user = owner) {
    requests[name] = await user.call('requestWithdrawal', { body: { amount: '10' } });
  }
  async function addWithReason(name: string, routeName, fields) {
    requests[name] = await owner.call(routeName, { body: { ...fields, reason: getTextMarker(name) } });
  }
  async function applyAction(user, routeName, name: string) {
    const comment = routeName === 'payRequest' ? 'Transfer 1' : getCommentMarker(name);
    const { version } = await user.call(routeName, about(requests[name], comment));
    requests[name].version = version;
  }

  for (const [index, state] of ['pending', 'approved', 'rejected'].entries()) {
    const leaveDate = `2027-02-1${index}`;
    const hours = { date: `2027-01-1${index}`, startTime: '18:00', endTime: '20:00', siteId: site.siteId };
    await addClaim(`${state}Claim`);
    await addMedical(`${state}Medical`);
    await addWithReason(`${state}Leave`, 'requestLeave', {
      leaveTypeId,
      startDate: leaveDate,
      endDate: leaveDate,
    });
    await addWithReason(`${state}Overtime`, 'requestOvertime', hours);
    await addWithReason(`${state}Correction`, 'proposeMissedDay', hours);
  }
  for (const kind of ['Claim', 'Medical', 'Leave', 'Overtime', 'Correction']) {
    await applyAction(formerManager, 'approveRequest', `approved${kind}`);
    await applyAction(formerManager, 'rejectRequest', `rejected${kind}`);
  }

  await addClaim('draftClaim', owner, draftClaim);
  await addClaim('withdrawnClaim');
  await addClaim('deletedClaim');
  await addWithReason('cancelledLeave', 'requestLeave', {
    leaveTypeId,
    startDate: '2027-02-15',
    endDate: '2027-02-15',
  });
  for (const name of ['withdrawnClaim', 'deletedClaim', 'cancelledLeave'])
    await applyAction(owner, 'takeBackRequest', name);
  await owner.call('deleteClaim', { params: { id: requests.deletedClaim.id } });

  for (const state of ['pending', 'held', 'paid', 'rejected']) await addWithdrawal(`${state}Withdrawal`);
  await applyAction(finance, 'payRequest', 'paidWithdrawal');
  await applyAction(finance, 'rejectRequest', 'rejectedWithdrawal');

  await admin.call('updateUser', { params: { id: owner.id }, body: { managerId: manager.id } });
  await addMedical('medicalApprovedByManager');
  await applyAction(manager, 'approveRequest', 'medicalApprovedByManager');

  await addClaim('claimOfManager', manager);
  await addClaim('claimOfLeaver', deactivated);
  await addClaim('claimOfFinance', finance);
  await addMedical('medicalOfFinance', finance);
  for (const name of ['claimOfLeaver', 'claimOfFinance', 'medicalOfFinance'])
    await applyAction(director, 'approveRequest', name);
  await addWithdrawal('withdrawalOfFinance', finance);
  return requests;
}

/**
 * A company, built through the API, in which `owner` has a record of every kind and state and has moved from
 * `formerManager` to `manager`. `actingManager` replaces `manager` from `actingStartDate`.
 */
export async function startScenario(actingStartDate = '2027-02-02') {
  const company = await startCompany({ now: '2027-01-25T08:00:00+08:00' });
  const users = await createUsers(company);
  const { owner, manager, actingManager, finance, admin, director } = users;
  const site = await workSite(company);
  const leaveTypeId = (await admin.call('listLeaveTypes')).items[0].id;
  await admin.call('setEntitlements', { body: { leaveTypeId, year: 2027, entitledDays: 14 } });
  await admin.call('addHoliday', { body: { date: HOLIDAY, name: 'National Day' } });

  const attendance = await createAttendance(users, site);
  const requests = await createRequests(users, site, leaveTypeId);
  const lead = await addLead(owner, { notes: getTextMarker('lead') });
  const records = {
    ...attendance,
    ...requests,
    lead,
    meeting: await addMeeting(owner, lead, { title: getTextMarker('meeting') }),
    unattachedPhoto: await uploadPhoto(owner, IMAGE),
    paymentRun: await finance.call('startPaymentRun', { body: { requestIds: [requests.heldWithdrawal.id] } }),
    actingTerm: await admin.call('nameActingManager', {
      body: {
        managerId: manager.id,
        actingId: actingManager.id,
        startDate: actingStartDate,
        endDate: '2027-02-05',
      },
    }),
  };

  await users.suspended.call('recheck');
  await admin.call('deactivateUser', { params: { id: users.deactivated.id } });
  const challenge = await startSignIn(company, director);
  const proof = await workAccountProof(company, director.email);
  // A code can be resent after 60 s.
  await site.at(`${TODAY} 08:01`);

  const snapshot = await createSnapshot(company.databaseUrl);
  return {
    company,
    users,
    records,
    siteId: site.siteId,
    leaveTypeId,
    challenge,
    proof,
    restore: snapshot.restore,
    async close() {
      await snapshot.close();
      await company.close();
    },
  };
}

export type Scenario = Awaited<ReturnType<typeof startScenario>>;
