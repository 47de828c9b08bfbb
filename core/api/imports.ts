import { z } from 'zod';
import { IMPORT_KINDS, IMPORT_MAX_BYTES, IMPORT_MAX_HOLIDAYS, OUTCOMES } from '../rules/imports';
import { day } from './fields';
import { holidayForm } from './leave-admin';
import { ADMIN, defineRoutes } from './route';

const byKind = z.object({ kind: z.enum(IMPORT_KINDS) });

/** A change or a refusal. A refusal has the file's own heading, and the `cell` as it was typed. */
const remark = z.object({ column: z.string().optional(), cell: z.string().optional(), message: z.string() });
export type Remark = z.output<typeof remark>;

const importRow = z.object({
  /** As a spreadsheet numbers it. An event of a calendar has none. */
  row: z.int().nullable(),
  outcome: z.enum(OUTCOMES),
  subject: z.string(),
  /** Why the row is refused or left out, or else what it sets. */
  remarks: z.array(remark),
  /** Something to know about a row that is accepted. */
  warning: z.string().optional(),
  /** A holiday that can be ticked. One that is left out starts unticked. */
  date: day.optional(),
});
export type ImportRow = z.output<typeof importRow>;

const importReport = z.object({
  saved: z.boolean(),
  counts: z.record(z.enum(OUTCOMES), z.int()),
  /** What holds for the file as a whole. */
  warnings: z.array(z.string()),
  unusedColumns: z.array(z.string()),
  /** The first rows of each outcome, refusals first. Holidays are all listed. */
  rows: z.array(importRow),
});
export type ImportReport = z.output<typeof importReport>;

export const importRoutes = defineRoutes({
  importFile: {
    method: 'POST',
    path: '/admin/imports/:kind',
    summary: 'What a CSV, xlsx or ics file would add, change and refuse. With commit, save all of it or none',
    access: ADMIN,
    params: byKind,
    query: z.object({ commit: z.enum(['true', 'false'], 'Commit is true or false').default('false') }),
    upload: { maxBytes: IMPORT_MAX_BYTES },
    answer: importReport,
  },
  importTickedHolidays: {
    method: 'POST',
    path: '/admin/imports/holidays/ticked',
    summary: 'Save the holidays that were ticked in a preview',
    access: ADMIN,
    body: z.object({
      holidays: z
        .array(holidayForm, 'Tick a holiday')
        .min(1, 'Tick a holiday')
        .max(IMPORT_MAX_HOLIDAYS, `Tick at most ${IMPORT_MAX_HOLIDAYS} holidays`),
    }),
    answer: importReport,
  },
  getImportTemplate: {
    method: 'GET',
    path: '/admin/imports/:kind/template',
    summary: 'A CSV file to fill in',
    access: ADMIN,
    params: byKind,
    answer: 'file',
  },
});
