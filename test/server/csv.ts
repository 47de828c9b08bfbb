import Papa from 'papaparse';
import type { Client } from './client';

/** Each row of a CSV file, as its cells by heading. */
export function rowsOf(file: Buffer | string) {
  return Papa.parse<Record<string, string>>(file.toString(), { header: true, skipEmptyLines: true }).data;
}

export async function exported(person: Client, kind, from: string, to: string) {
  return rowsOf(await person.call('getExport', { params: { kind }, query: { from, to } }));
}
