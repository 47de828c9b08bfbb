import { beginCall } from '@lanyard/server/platform/call';
import { openSession } from '@lanyard/server/platform/sessions';
import { clientFor, type Client } from '../../server/client';
import type { TestCompany } from '../../server/company';
import { approvedMedical } from '../../server/payout-steps';
import { about, submitClaim } from '../../server/steps';
import { formatCents, type Ledger } from './ledger';
import { EMPLOYEES } from './roster';

/** The working days of February 2027. */
const WORKING_DATES = [1, 8, 15, 22]
  .flatMap((monday) => [0, 1, 2, 3, 4].map((offset) => monday + offset))
  .map((day) => `2027-02-${String(day).padStart(2, '0')}`);

/** A different crew is active on each date, so that every employee is active once. */
const CREW_SIZE = EMPLOYEES.length / WORKING_DATES.length;

interface Actor {
  index: number;
  employeeNo: string;
  staff: Client;
  manager: Client;
  clockInBody: { siteId: string; lat: number; lng: number; accuracyM: number };
}

/** Opens an API session for each imported employee. */
export async function createActors(company: TestCompany): Promise<Actor[]> {
  const users = await company.db.selectFrom('users').select(['id', 'email']).execute();
  const sites = await company.db.selectFrom('sites').select(['id', 'name']).execute();
  const clients = await Promise.all(
    EMPLOYEES.map(async ({ email }) => {
      const userId = users.find((user) => user.email === email).id;
      return clientFor(company.url, await openSession(beginCall(company.services), userId));
    }),
  );
  return EMPLOYEES.map(({ employeeNo, managerIndex, site: { name, lat, lng } }, index) => ({
    index,
    employeeNo,
    staff: clients[index],
    manager: clients[managerIndex],
    clockInBody: { siteId: sites.find((site) => site.name === name).id, lat, lng, accuracyM: 20 },
  }));
}

async function workShift(company: TestCompany, crew: Actor[], start: string, end: string) {
  await company.travelTo(`${start}+08:00`);
  await Promise.all(crew.map(({ staff, clockInBody }) => staff.call('clockIn', { body: clockInBody })));
  await company.travelTo(`${end}+08:00`);
  await Promise.all(crew.map(({ staff }) => staff.call('clockOut')));
}

async function approveOvertime({ staff, manager }: Actor, body) {
  await manager.call('approveRequest', about(await staff.call('requestOvertime', { body })));
}

async function approveLeave({ staff, manager }: Actor, startDate: string, endDate: string) {
  const [{ leaveTypeId }] = (await staff.call('listLeaveBalances')).items;
  const request = await staff.call('requestLeave', { body: { leaveTypeId, startDate, endDate } });
  await manager.call('approveRequest', about(request));
}

/** Differs for each employee, and is mostly not representable as a binary fraction. */
export function getClaimCents({ index }: Actor) {
  return 2010 + index * 137;
}

function submitActorClaim(actor: Actor) {
  return submitClaim(actor.staff, { amount: formatCents(getClaimCents(actor)) });
}

export async function approveClaim(ledger: Ledger, actor: Actor) {
  await actor.manager.call('approveRequest', about(await submitActorClaim(actor)));
  ledger.creditCents.push({ employeeNo: actor.employeeNo, quantity: getClaimCents(actor) });
}

async function requestWithdrawal(ledger: Ledger, { staff, employeeNo }: Actor, cents: number) {
  await staff.call('requestWithdrawal', { body: { amount: formatCents(cents) } });
  ledger.withdrawalCents.push({ employeeNo, quantity: cents });
}

async function generateTimeRequests(ledger: Ledger, [first, second]: Actor[], date: string) {
  await approveOvertime(first, { date, startTime: '18:00', endTime: '19:20' });
  ledger.overtimeMinutes.push({ employeeNo: first.employeeNo, quantity: 80 });

  await approveLeave(second, date, date);
  ledger.leaveDays.push({ employeeNo: second.employeeNo, quantity: 1 });
}

async function generateMoneyRequests(ledger: Ledger, [first, second, third, fourth]: Actor[]) {
  await approveClaim(ledger, first);
  await requestWithdrawal(ledger, first, getClaimCents(first));

  await approveClaim(ledger, second);
  await approveClaim(ledger, second);
  await requestWithdrawal(ledger, second, getClaimCents(second) + 1);

  // A pending claim and a rejected claim must appear in no export.
  await submitActorClaim(third);
  await third.manager.call('rejectRequest', about(await submitActorClaim(third), 'Claimed twice'));

  const medicalCents = 15_005 + fourth.index;
  await approvedMedical(fourth, formatCents(medicalCents));
  ledger.medicalCents.push({ employeeNo: fourth.employeeNo, quantity: medicalCents });
}

/** Generates 1 to 26 February through the API, and records the expected figures in `ledger`. */
export async function generateWorkingDays(company: TestCompany, actors: Actor[], ledger: Ledger) {
  for (const [dateIndex, date] of WORKING_DATES.entries()) {
    const crew = actors.slice(dateIndex * CREW_SIZE, (dateIndex + 1) * CREW_SIZE);
    // 07:30 in Singapore is on the previous date in UTC.
    await workShift(company, crew, `${date}T07:30`, `${date}T16:10`);
    ledger.attendanceMinutes.push(...crew.map(({ employeeNo }) => ({ employeeNo, quantity: 520 })));
    await Promise.all([generateTimeRequests(ledger, crew, date), generateMoneyRequests(ledger, crew)]);
  }
}

/** Generates records that run into March, and records only their February part in `ledger`. */
export async function generateMonthBoundary(company: TestCompany, [first, second]: Actor[], ledger: Ledger) {
  await approveLeave(first, '2027-02-25', '2027-03-03');
  ledger.leaveDays.push({ employeeNo: first.employeeNo, quantity: 2 });

  await workShift(company, [second], '2027-02-28T22:00', '2027-03-01T06:00');
  ledger.attendanceMinutes.push({ employeeNo: second.employeeNo, quantity: 120 });

  await approveOvertime(second, {
    date: '2027-02-28',
    startTime: '23:00',
    endTime: '03:00',
    endsNextDay: true,
  });
  ledger.overtimeMinutes.push({ employeeNo: second.employeeNo, quantity: 60 });
}
