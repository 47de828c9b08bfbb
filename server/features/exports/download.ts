import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import Papa from 'papaparse';
import type { StaffCall } from '../../platform/call';
import type { Database } from '../../platform/database/connection';
import type { Download } from '../../platform/http/handlers';
import { audit } from '../audit/log';
import { headingsOf, queryOf, type Sheet } from './sheet';
import { awaitTurn, endTurn } from './turns';

/** About a millisecond of work, after which other requests have the processor. */
export const ROWS_A_BATCH = 250;
/** A reader who takes nothing for this long is cut off. */
export const STALL_MS = 60_000;

/** Papa's own test misses text of several lines, leading spaces and the full-width signs. */
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

type Cells = (string | null)[];

function toCsv(rows: Cells[]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

/**
 * Reads through a cursor in SQL. Kysely's `stream` would wait for ever to close its own once the connection
 * was cut, and so never give that connection's place back to the pool.
 */
async function* batchesOf(transaction: Database, sheet: Sheet, onBatch: () => void): AsyncGenerator<string> {
  await sql`declare sheet no scroll cursor for ${queryOf(sheet)}`.execute(transaction);
  const fetchBatch = sql<{ cells: Cells }>`fetch ${sql.lit(ROWS_A_BATCH)} from sheet`.compile(transaction);

  // The headings wait for the first rows, so that a query which fails can still be answered as a failure.
  for (let head = Papa.BYTE_ORDER_MARK + toCsv([headingsOf(sheet)]); ; head = '') {
    const { rows } = await transaction.executeQuery(fetchBatch);
    onBatch();
    yield head + toCsv(rows.map(({ cells }) => cells));
    if (rows.length < ROWS_A_BATCH) return;
  }
}

interface Occasion {
  fileName: string;
  /** What was exported and how much of it, for the audit log. */
  subject: string;
  extent: string;
  /** Runs once the export is sure of its turn, before any of it is sent. */
  onStart?: () => Promise<unknown>;
}

/** Streams one snapshot of a sheet as CSV, no faster than it is read. A failure breaks the download off. */
export async function exportSheet(
  call: StaffCall,
  sheet: Sheet,
  { fileName, subject, extent, onStart }: Occasion,
): Promise<Download> {
  await awaitTurn();
  const body = new PassThrough();
  const stall = setTimeout(() => body.destroy(new Error('An export has stalled')), STALL_MS);

  async function write(): Promise<void> {
    await audit(call, [{ subject, field: 'export', was: null, became: extent }]);
    await onStart?.();
    await call.db.transaction().execute((transaction) =>
      pipeline(
        batchesOf(transaction, sheet, () => stall.refresh()),
        body,
      ),
    );
  }

  void write()
    .catch((error: Error) => body.destroy(error))
    .finally(() => {
      clearTimeout(stall);
      endTurn();
    });
  return { type: 'text/csv; charset=utf-8', saveAs: fileName, body };
}
