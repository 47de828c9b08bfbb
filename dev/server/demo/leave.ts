import type { User } from '@lanyard/core/api/home';
import type { Holiday, LeaveRequest } from '@lanyard/core/api/leave';
import type { MedicalRequest } from '@lanyard/core/api/medical';
import type { OvertimeRequest } from '@lanyard/core/api/overtime';
import { yearOf } from '@lanyard/core/rules/calendar';
import { nextWorkingDay } from '@lanyard/core/rules/leave';
import type { Relation } from '@lanyard/core/rules/medical';
import { found } from '@lanyard/core/rules/refusal';
import { drawReceipt } from './receipt';
import { verdictOn, type Stage } from './stage';

/** The offsets between which all of the demo’s leave is asked for and taken. */
const SET_UP = -80;
const HORIZON = 90;

const ENTITLEMENTS: Record<string, number> = { Annual: 18, Sick: 14, Unpaid: 10 };
const HOLIDAYS = {
  '01-01': 'New Year’s Day',
  '03-15': 'Founders’ Day',
  '05-01': 'Labour Day',
  '08-09': 'National Day',
  '12-25': 'Christmas Day',
};

/** The offset of the first working day from this offset on. */
type Workday = (offset: number) => number;

export async function leave(stage: Stage): Promise<void> {
  const { day } = stage;
  const holidays = await openYears(stage);
  const workday: Workday = (offset) =>
    nextWorkingDay(day(offset - 1), holidays) === day(offset) ? offset : workday(offset + 1);
  await daysOff(stage, workday);
  await overtime(stage, workday);
  await medicalFunds(stage);
}

async function openYears({ as, day, people }: Stage): Promise<Holiday[]> {
  const act = as(people.admin, SET_UP);
  const types = await act('listLeaveTypes', {});
  const holidays: Holiday[] = [];
  for (let year = yearOf(day(SET_UP)); year <= yearOf(day(HORIZON)); year++) {
    for (const { id, name } of types.items)
      await act('setEntitlements', {
        body: { leaveTypeId: id, year, entitledDays: found(ENTITLEMENTS[name]) },
      });
    for (const [date, name] of Object.entries(HOLIDAYS))
      holidays.push(await act('addHoliday', { body: { date: `${year}-${date}`, name } }));
  }
  return holidays;
}

async function daysOff({ as, day, people }: Stage, workday: Workday): Promise<void> {
  const { staff, manager, electrician, surveyor, welder } = people;

  async function ask(
    person: User,
    type: string,
    from: number,
    days: number,
    reason: string,
  ): Promise<LeaveRequest> {
    const first = workday(from);
    let last = first;
    for (let counted = 1; counted < days; counted++) last = workday(last + 1);
    const act = as(person, type === 'Sick' ? first : Math.min(from - 10, -2));
    const { leaveTypeId } = found(
      (await act('listLeaveBalances', {})).items.find(({ name }) => name === type),
    );
    return act('requestLeave', {
      body: { leaveTypeId, startDate: day(first), endDate: day(last), halfDay: days < 1, reason },
    });
  }
  const approve = (offset: number, request: LeaveRequest): Promise<unknown> =>
    as(manager, offset, '15:00')('approveRequest', verdictOn(request));

  // Past leave lies before the weeks in which everyone clocked in.
  await approve(-69, await ask(staff, 'Annual', -60, 3, 'Family visit'));
  await approve(-36, await ask(staff, 'Sick', -40, 1, 'Fever'));
  const refused = await ask(staff, 'Annual', -12, 2, 'Long weekend');
  await as(manager, -21)(
    'rejectRequest',
    verdictOn(refused, 'We pour the deck that week. Any later week is fine.'),
  );
  await approve(-3, await ask(staff, 'Annual', 6, 0.5, 'Passport renewal'));

  await approve(-9, await ask(surveyor, 'Annual', 0, 3, 'Moving house'));
  await approve(-2, await ask(electrician, 'Annual', 14, 5, 'Trip home'));
  await ask(staff, 'Annual', 14, 3, 'A friend’s wedding');
  await approve(-2, await ask(welder, 'Unpaid', 24, 2, 'Trade exam'));
  await ask(manager, 'Annual', 35, 5, 'School holidays');
}

async function overtime({ as, day, people, sites }: Stage, workday: Workday): Promise<void> {
  const ask = (person: User, offset: number, endTime: string, reason: string): Promise<OvertimeRequest> =>
    as(
      person,
      offset,
      endTime,
    )('requestOvertime', {
      body: { date: day(offset), startTime: '17:00', endTime, siteId: sites.bridge.id, reason },
    });

  const earlier = workday(-12);
  const approved = await ask(people.staff, earlier, '17:20', 'Late delivery of steel');
  await as(people.manager, earlier + 1)('approveRequest', verdictOn(approved));
  await ask(people.staff, workday(-4), '19:30', 'Concrete pour ran late');
}

async function medicalFunds({ as, people }: Stage): Promise<void> {
  async function ask(
    person: User,
    offset: number,
    amount: string,
    relation: Relation,
    description: string,
  ): Promise<MedicalRequest> {
    const act = as(person, offset, '09:20');
    const bill = await act('uploadPhoto', {
      file: { name: 'bill.jpg', bytes: await drawReceipt('Parkside Clinic', amount) },
    });
    return act('requestMedical', { body: { amount, relation, description, photoIds: [bill.id] } });
  }

  const approved = await ask(people.staff, -6, '420.00', 'child', 'X-ray and cast for a broken wrist');
  await as(people.manager, -6, '11:00')('approveRequest', verdictOn(approved));
  await ask(people.welder, -1, '260.00', 'self', 'Emergency dental treatment');
}
