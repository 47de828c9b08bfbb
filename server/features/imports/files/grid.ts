import { IMPORT_MAX_HOLIDAYS, IMPORT_MAX_ROWS } from '@lanyard/core/rules/imports';
import { refuse, Refused } from '@lanyard/core/rules/refusal';
import { sayCount } from '@lanyard/core/rules/wording';

/** A row that holds something, under the number that a spreadsheet shows beside it. */
export interface GridRow {
  row: number;
  cells: string[];
}

export interface Sheet {
  /** A CSV file has none. */
  name?: string;
  rows: GridRow[];
}

/** The header is looked for in so many rows, since titles and export details may stand above it. */
export const HEADER_WITHIN = 20;

export function unreadable(message: string): Refused {
  return new Refused(refuse('unreadable_file', message, 'file'));
}

export function tooLarge(message: string): Refused {
  return new Refused(refuse('too_large', message, 'file'));
}

export function tooManyRows(): Refused {
  return tooLarge(
    `This file has more than ${sayCount(IMPORT_MAX_ROWS, 'row')}. Split it and import each part`,
  );
}

/** Stops a parser early. The exact count is taken once the header is known. */
export function checkRowCount(filledRows: number): void {
  if (filledRows > IMPORT_MAX_ROWS + HEADER_WITHIN) throw tooManyRows();
}

export function tooManyHolidays(): Refused {
  return tooLarge(
    `This file has more than ${sayCount(IMPORT_MAX_HOLIDAYS, 'day')}. Use one that holds only holidays`,
  );
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}
