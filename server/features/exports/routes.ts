import type { exportRoutes } from '@lanyard/core/api/exports';
import {
  checkExporter,
  checkPeriod,
  exportFileName,
  EXPORTS,
  type ExportKind,
  type Period,
} from '@lanyard/core/rules/exports';
import { enforce } from '@lanyard/core/rules/refusal';
import { sayRange } from '@lanyard/core/rules/wording';
import type { Handlers } from '../../platform/http/handlers';
import { exportSheet } from './download';
import { claimsSheet, payoutsSheet, walletsSheet } from './money-sheets';
import type { Sheet } from './sheet';
import { attendanceSheet, leaveSheet, overtimeSheet } from './time-sheets';

const SHEETS: Record<ExportKind, (period: Period, currency: string) => Sheet> = {
  attendance: attendanceSheet,
  overtime: overtimeSheet,
  leave: leaveSheet,
  claims: claimsSheet,
  payouts: payoutsSheet,
  wallets: walletsSheet,
};

export const exportHandlers: Handlers<typeof exportRoutes> = {
  async getExport(call, { params: { kind }, query: period }) {
    enforce(checkExporter(kind, call.user) ?? checkPeriod(period));
    return exportSheet(call, SHEETS[kind](period, call.company.currency), {
      fileName: exportFileName(kind, period),
      subject: EXPORTS[kind].name,
      extent: sayRange(period.from, period.to),
    });
  },
};
