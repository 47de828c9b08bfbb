import type { ImportReport } from '@lanyard/core/api/imports';
import { IMPORT_COLUMNS, templateName, type ImportKind } from '@lanyard/core/rules/imports';
import { enforce } from '@lanyard/core/rules/refusal';
import type { StaffCall } from '../../platform/call';
import type { Download } from '../../platform/http/handlers';
import { IMPORTERS } from './kinds';
import { checkNothingRefused, reportOn } from './report';
import { readLines, type Table } from './table';

async function planImport(
  call: StaffCall,
  kind: ImportKind,
  table: Table,
): Promise<{ report: ImportReport; save(): Promise<unknown> }> {
  const importer = IMPORTERS[kind];
  const plan = await importer.plan(call, readLines(table.lines, importer));
  return { report: reportOn(plan, table, importer), save: plan.save };
}

export async function previewImport(call: StaffCall, kind: ImportKind, table: Table): Promise<ImportReport> {
  return (await planImport(call, kind, table)).report;
}

/** Plans afresh inside the transaction, so nothing rests on a preview that may be out of date. */
export async function saveImport(call: StaffCall, kind: ImportKind, table: Table): Promise<ImportReport> {
  const { report, save } = await planImport(call, kind, table);
  enforce(checkNothingRefused(report));
  await save();
  return { ...report, saved: true };
}

export async function templateFor(call: StaffCall, kind: ImportKind): Promise<Download> {
  const { writeCsv } = await import('./files/csv');
  const columns = Object.entries(IMPORT_COLUMNS[kind]);
  const rows = (await IMPORTERS[kind].template?.(call)) ?? [];
  return {
    type: 'text/csv; charset=utf-8',
    saveAs: templateName(kind),
    body: writeCsv([
      columns.map(([, { heading }]) => heading),
      ...rows.map((row) => columns.map(([field]) => row[field] ?? null)),
    ]),
  };
}
