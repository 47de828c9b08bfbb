import Papa from 'papaparse';
import { checkRowCount, HEADER_WITHIN, isFilled, tooManyRows, unreadable, type GridRow } from './grid';
import { readText } from './text';

const SEPARATORS = [',', ';', '\t', '|'];
const OPENING_LENGTH = 64 * 1024;
/** Excel can save every row of a sheet, empty or not. */
const ROWS_OF_A_SHEET = 1_048_576;

/** `known` counts the headings in a row. The separator is the one that brings most of them out. */
export function readCsv(bytes: Buffer, known: (cells: string[]) => number): GridRow[] {
  const text = withoutSpaceBeforeQuotes(readText(bytes, 'In Excel, save it as “CSV UTF-8” or as .xlsx'));
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, OPENING_LENGTH), {
      delimiter,
      skipEmptyLines: 'greedy',
    });
    return Math.max(0, ...data.slice(0, HEADER_WITHIN).map(known));
  });

  const rows: GridRow[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter: SEPARATORS[scores.indexOf(Math.max(...scores))],
    newline: '\n',
    step({ data: cells, errors }) {
      row += 1;
      if (errors.length > 0) {
        throw unreadable(`Row ${row} has a quotation mark without its pair. Close it or take it out`);
      }
      if (cells.some(isFilled)) rows.push({ row, cells });
      checkRowCount(rows.length);
      if (row > ROWS_OF_A_SHEET + 1) throw tooManyRows();
    },
  });
  return rows;
}

/** A quotation mark opens a value only straight after the separator, and people type a space there. */
function withoutSpaceBeforeQuotes(text: string): string {
  return text.replace(/("[^"]*")|(?<=[,;]) +(?=")/g, '$1');
}

/** With the byte-order mark that makes Excel read it as UTF-8. */
export function writeCsv(rows: (string | number | null)[][]): Buffer {
  return Buffer.from(`${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: true })}\r\n`);
}
