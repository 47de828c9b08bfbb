import { Refused } from '@lanyard/core/rules/refusal';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readSheets from 'read-excel-file/universal';
import { checkRowCount, isFilled, tooLarge, unreadable, type Sheet } from './grid';

const MOST_UNPACKED_MB = 64;
const MOST_CELLS = 5_000_000;

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    checkUnpackedSize(bytes);
    const entries = unzipSync(bytes);
    checkExtent(entries);
    const archive = zipSync(convertErrorCellsToText(entries), { level: 0 });
    return (await readSheets(Buffer.from(archive))).map(({ sheet, data }) => ({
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
function checkExtent(entries: Unzipped): void {
  let cellCount = 0;
  for (const [path, xml] of Object.entries(entries)) {
    if (!path.endsWith('.xml')) continue;
    let width = 0;
    let height = 0;
    let filledRows = 0;
    for (const [, letters = '', digits] of strFromU8(xml).matchAll(/ r="([A-Z]+)(\d+)"[^<>/]*>/g)) {
      if (Number(digits) > height) filledRows += 1;
      checkRowCount(filledRows);
      width = Math.max(width, columnNumber(letters));
      height = Math.max(height, Number(digits));
    }
    cellCount += width * height;
  }
  if (cellCount > MOST_CELLS) {
    throw tooLarge('This workbook has cells far outside its table. Copy the table alone into a new workbook');
  }
}

/**
 * read-excel-file returns an error cell (`t="e"`, such as #N/A) as empty, which an import treats as "leave
 * unchanged". As a string cell (`t="str"`) it fails validation with its row and column, as it does in a CSV file.
 */
function convertErrorCellsToText(entries: Unzipped): Unzipped {
  const converted = { ...entries };
  for (const [path, xml] of Object.entries(entries)) {
    if (!path.startsWith('xl/worksheets/')) continue;
    converted[path] = strToU8(strFromU8(xml).replaceAll(' t="e"', ' t="str"'));
  }
  return converted;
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
