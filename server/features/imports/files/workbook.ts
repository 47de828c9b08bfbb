import { Refused } from '@lanyard/core/rules/refusal';
import { strFromU8, unzipSync } from 'fflate';
import readSheets from 'read-excel-file/universal';
import { checkRowCount, isFilled, tooLarge, unreadable, type Sheet } from './grid';

const MOST_UNPACKED_MB = 64;
const MOST_CELLS = 5_000_000;

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    checkUnpackedSize(bytes);
    checkExtent(bytes);
    return (await readSheets(bytes)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((cells, index) => ({ row: index + 1, cells: cells.map(asTyped) }))
        .filter(({ cells }) => cells.some(isFilled)),
    }));
  } catch (error) {
    if (error instanceof Refused) throw error;
    throw unreadable(
      'This workbook is damaged, has a password or is not really .xlsx. Open it in Excel and save it again as .xlsx, without a password',
    );
  }
}

/** Adds up the sizes in the archive's index, and unpacks nothing. */
function checkUnpackedSize(bytes: Buffer): void {
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > MOST_UNPACKED_MB * 1024 * 1024) {
    throw tooLarge(
      `This workbook unpacks to more than ${MOST_UNPACKED_MB} MB. Save the one sheet as “CSV UTF-8”`,
    );
  }
}

/** The reader fills the whole rectangle up to the farthest cell, so one stray cell could use up the memory. */
function checkExtent(bytes: Buffer): void {
  let cells = 0;
  for (const xml of Object.values(unzipSync(bytes, { filter: ({ name }) => name.endsWith('.xml') }))) {
    let width = 0;
    let height = 0;
    let filledRows = 0;
    for (const [, letters = '', digits] of strFromU8(xml).matchAll(/ r="([A-Z]+)(\d+)"[^<>/]*>/g)) {
      if (Number(digits) > height) filledRows += 1;
      checkRowCount(filledRows);
      width = Math.max(width, columnNumber(letters));
      height = Math.max(height, Number(digits));
    }
    cells += width * height;
  }
  if (cells > MOST_CELLS) {
    throw tooLarge('This workbook has cells far outside its table. Copy the table alone into a new workbook');
  }
}

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** A cell as it would be typed, so that a workbook and a CSV file are read alike from here on. */
function asTyped(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? String(cell);
  // Excel shows 15 digits of a number, and stores the binary noise beyond them.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return String(cell ?? '');
}
