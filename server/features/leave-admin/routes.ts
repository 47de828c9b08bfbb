import type { leaveAdminRoutes } from '@lanyard/core/api/leave-admin';
import { onePage } from '@lanyard/core/api/paging';
import { sliceToPage } from '../../platform/database/paging';
import type { Handlers } from '../../platform/http/handlers';
import { setEntitlements } from './entitlements';
import { addHoliday, listAllHolidays, removeHoliday } from './holidays';
import { listBalances } from './people';
import { addLeaveType, editLeaveType, listLeaveTypes } from './types';
import { carryOver, copyEntitlements, previewCarryOver, previewCopy } from './year-end';

export const leaveAdminHandlers: Handlers<typeof leaveAdminRoutes> = {
  listLeaveTypes: async ({ db }, { query }) => sliceToPage(await listLeaveTypes(db), query),
  addLeaveType: (call, { body }) => addLeaveType(call, body),
  editLeaveType: (call, { params, body }) => editLeaveType(call, params.id, body),

  listEntitlements: ({ db }, { query }) => listBalances(db, query),
  async setEntitlements(call, { body }) {
    const { leaveTypeId, year, entitledDays } = body;
    return { leaveTypeId, year, entitledDays, changed: await setEntitlements(call, body) };
  },

  listAllHolidays: ({ db }, { query }) => listAllHolidays(db, query),
  addHoliday: (call, { body }) => addHoliday(call, body),
  removeHoliday: (call, { params }) => removeHoliday(call, params.date).then(() => ({})),

  previewEntitlementCopy: ({ db }, { query }) => previewCopy(db, query.year).then(onePage),
  copyEntitlements: async (call, { body }) => ({ changed: await copyEntitlements(call, body.year) }),
  previewCarryOver: ({ db }, { query }) => previewCarryOver(db, query).then(onePage),
  carryOverLeave: async (call, { body }) => ({ changed: await carryOver(call, body) }),
};
