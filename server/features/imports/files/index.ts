import { extname } from 'node:path';
import { IMPORT_MAX_HOLIDAYS, IMPORT_MAX_ROWS, type ImportKind } from '@lanyard/core/rules/imports';
import { refuse, Refused } from '@lanyard/core/rules/refusal';
import type { Call } from '../../../platform/call';
import type { Upload } from '../../../platform/http/handlers';
import { IMPORTERS } from '../kinds';
import { placesIn, tableIn, type Table } from '../table';
import { tooManyHolidays, tooManyRows } from './grid';

const OTHER_FORMATS = ['.xls', '.xlsb', '.ods', '.numbers', '.pdf', '.docx', '.zip', '.ics'];

/** Each parser is loaded when its first file comes, since most days a server imports nothing. */
export async function readTable(call: Call, kind: ImportKind, { name, bytes }: Upload): Promise<Table> {
  const importer = IMPORTERS[kind];
  const format = extname(name).toLowerCase();
  if (format === '.ics' && kind === 'holidays') {
    const { readCalendar } = await import('./calendar');
    return {
      lines: readCalendar(call, bytes).map((day) => ({ row: null, cells: { ...day }, refusals: [] })),
    };
  }
  if (OTHER_FORMATS.includes(format)) {
    const message = `Lanyard cannot read ${kind} from ${format} files. Save it as .xlsx or as “CSV UTF-8”`;
    throw new Refused(refuse('unsupported_type', message, 'file'));
  }

  const sheets = ['.xlsx', '.xlsm'].includes(format)
    ? await (await import('./workbook')).readWorkbook(bytes)
    : [{ rows: (await import('./csv')).readCsv(bytes, (cells) => placesIn(cells, importer).size) }];
  const table = tableIn(sheets, importer);
  if (kind === 'holidays' && table.lines.length > IMPORT_MAX_HOLIDAYS) throw tooManyHolidays();
  if (table.lines.length > IMPORT_MAX_ROWS) throw tooManyRows();
  return table;
}
