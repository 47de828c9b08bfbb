import { z } from 'zod';
import { boundedList, byId, day, flag, id, line, nothing, text, year, YEARS } from './fields';
import { holiday, leaveBalance, yearInQuery } from './leave';
import { page, pageQuery, shortListQuery } from './paging';
import { ADMIN, defineRoutes } from './route';

const MOST_DAYS = 366;
const NOT_DAYS = `Enter whole or half days from 0 to ${MOST_DAYS}, such as 14 or 10.5`;

export const dayCount = z
  .number(NOT_DAYS)
  .min(0, NOT_DAYS)
  .max(MOST_DAYS, NOT_DAYS)
  .refine((days) => Number.isInteger(days * 2), NOT_DAYS);

/** Days as they are typed, with a point or a comma. */
export const typedDays = z
  .string(NOT_DAYS)
  .trim()
  .regex(/^(\d+|\d*[.,]\d{1,2})$/, NOT_DAYS)
  .transform((typed) => Number(typed.replace(',', '.')))
  .pipe(dayCount);

const leaveType = z.object({ id, name: z.string(), paid: z.boolean(), shownOnHome: z.boolean() });
export type LeaveType = z.output<typeof leaveType>;

export const leaveTypeForm = z.object({ name: line(60, 'Enter a name'), paid: flag });
export type LeaveTypeFields = z.output<typeof leaveTypeForm>;

export const holidayForm = z.object({ date: day, name: line(100, 'Enter the holiday’s name') });

const personBalance = leaveBalance.extend({ displayName: z.string(), email: z.string() });
export type PersonBalance = z.output<typeof personBalance>;

const grant = z.object({
  leaveTypeId: id,
  year,
  entitledDays: dayCount,
  userIds: boundedList(id, 'Choose people from the list').min(1, 'Choose at least one person').optional(),
});
export type Grant = z.output<typeof grant>;

const closingYear = z.object({
  year: yearInQuery.refine((closing) => closing < YEARS.last, `Choose a year before ${YEARS.last}`),
});
const carryOver = closingYear.extend({ leaveTypeId: id, capDays: dayCount });
export type CarryOver = z.output<typeof carryOver>;

/** What a year-end step does to one entitlement: the days copied, or the days that stand carried over. */
const yearEndChange = z.object({
  userId: id,
  displayName: z.string(),
  leaveTypeId: id,
  leaveTypeName: z.string(),
  was: z.number().nullable(),
  becomes: z.number(),
});
export type YearEndChange = z.output<typeof yearEndChange>;

const changeCount = z.object({ changed: z.int() });

export const leaveAdminRoutes = defineRoutes({
  listLeaveTypes: {
    method: 'GET',
    path: '/admin/leave-types',
    summary: 'Every leave type',
    access: ADMIN,
    query: shortListQuery,
    answer: page(leaveType),
  },
  addLeaveType: {
    method: 'POST',
    path: '/admin/leave-types',
    summary: 'Add a leave type',
    access: ADMIN,
    body: leaveTypeForm,
    answer: leaveType,
  },
  editLeaveType: {
    method: 'PATCH',
    path: '/admin/leave-types/:id',
    summary: 'Rename a leave type, or change whether it is paid',
    access: ADMIN,
    params: byId,
    body: leaveTypeForm.partial(),
    answer: leaveType,
  },
  listEntitlements: {
    method: 'GET',
    path: '/admin/entitlements',
    summary: 'The balance of each active person for one type and year, by name',
    access: ADMIN,
    query: pageQuery.extend({
      leaveTypeId: id.optional().describe('Defaults to the first type that GET /admin/leave-types lists'),
      year: yearInQuery,
      q: text(100).optional(),
      userId: id.optional(),
    }),
    answer: page(personBalance),
  },
  setEntitlements: {
    method: 'PUT',
    path: '/admin/entitlements',
    summary: 'Set an entitlement for the people named, or for every active person. All or nothing',
    access: ADMIN,
    body: grant,
    answer: grant.omit({ userIds: true }).extend(changeCount.shape),
  },
  listAllHolidays: {
    method: 'GET',
    path: '/admin/holidays',
    summary: 'Company holidays of every year or of one, by date',
    access: ADMIN,
    query: pageQuery.extend({ year: yearInQuery.optional() }),
    answer: page(holiday),
  },
  addHoliday: {
    method: 'POST',
    path: '/admin/holidays',
    summary: 'Add a company holiday. Leave that was already requested keeps its count',
    access: ADMIN,
    body: holidayForm,
    answer: holiday,
  },
  removeHoliday: {
    method: 'DELETE',
    path: '/admin/holidays/:date',
    summary: 'Remove a company holiday',
    access: ADMIN,
    params: z.object({ date: day }),
    answer: nothing,
  },
  previewEntitlementCopy: {
    method: 'GET',
    path: '/admin/year-end/copy',
    summary: 'What copying this year’s entitlements into the next would change',
    access: ADMIN,
    query: closingYear,
    answer: page(yearEndChange),
  },
  copyEntitlements: {
    method: 'POST',
    path: '/admin/year-end/copy',
    summary: 'Copy this year’s entitlements into the next, wherever none is set there',
    access: ADMIN,
    body: closingYear,
    answer: changeCount,
  },
  previewCarryOver: {
    method: 'GET',
    path: '/admin/year-end/carry-over',
    summary: 'What carrying over this year’s unused days would change',
    access: ADMIN,
    query: carryOver.extend({ capDays: typedDays }),
    answer: page(yearEndChange),
  },
  carryOverLeave: {
    method: 'POST',
    path: '/admin/year-end/carry-over',
    summary: 'Move unused days of this year into the next. The cap counts days carried by earlier runs',
    access: ADMIN,
    body: carryOver,
    answer: changeCount,
  },
});
