import { refuse, type Refusal } from '@lanyard/core/rules/refusal';
import { clipped, damageTo, keyOf, tidy } from './cells';
import { HEADER_WITHIN, isFilled, unreadable, type GridRow, type Sheet } from './files/grid';
import type { Column, Importer, Line } from './importer';

const MOST_COLUMNS = 500;

/** A line whose cells have yet to be read. */
export type RawLine = Omit<Line, 'fields'>;

/** What a file of any format comes down to. */
export interface Table {
  lines: RawLine[];
  /** The file's own heading for each field. */
  headings?: Record<string, string>;
  unusedColumns?: string[];
  warnings?: string[];
}

interface Header extends GridRow {
  sheet: Sheet;
  /** Where each field stands in a row. */
  places: Map<string, number>;
}

function keysOf({ rather = [], heading, also = [] }: Column): string[] {
  return [...rather, heading, ...also].map(keyOf);
}

/** Units that no importer converts. "Radius (km)" must not match the Radius column, which is in metres. */
const UNSUPPORTED_UNIT = /\b(km|kilomet\w+|mi|miles?|ft|feet|yds?|yards?|h|hrs?|hours?|weeks?)\b/i;

/** Removes a parenthetical such as "(optional)", unless it names an unsupported unit. */
function stripParenthetical(heading: string): string {
  return heading.replace(/\(.*\)/, (parenthetical) =>
    UNSUPPORTED_UNIT.test(parenthetical) ? parenthetical : '',
  );
}

function getHeadingKeys(cells: string[]): string[] {
  return cells.slice(0, MOST_COLUMNS).map((cell) => keyOf(stripParenthetical(clipped(cell))));
}

export function placesIn(cells: string[], { columns }: Importer): Header['places'] {
  const keys = getHeadingKeys(cells);
  const places = new Map<string, number>();
  for (const [field, column] of Object.entries(columns)) {
    const key = keysOf(column).find((known) => keys.includes(known));
    if (key) places.set(field, keys.indexOf(key));
  }
  return places;
}

/** The row near the top of a sheet that has the most known headings. */
function findHeader(sheets: Sheet[], importer: Importer): Header {
  const missingFrom = ({ places }: Header): string[][] =>
    importer.needs.filter((fields) => !fields.some((field) => places.has(field)));
  const [header] = sheets
    .flatMap((sheet) =>
      sheet.rows
        .slice(0, HEADER_WITHIN)
        .map((row) => ({ ...row, sheet, places: placesIn(row.cells, importer) })),
    )
    .sort(
      (one, other) =>
        missingFrom(one).length - missingFrom(other).length || other.places.size - one.places.size,
    );
  if (!header) throw unreadable('This file is empty. Start from the template');

  const missing = missingFrom(header).map(([field = '']) => `“${importer.columns[field]?.heading}”`);
  if (missing.length > 0) {
    throw unreadable(
      `This file has no column headed ${missing.join(' or ')}. Use the headings of the template`,
    );
  }

  const keys = getHeadingKeys(header.cells);
  const twice = [...header.places.values()].find((place) => keys.includes(keys[place] ?? '', place + 1));
  if (twice !== undefined) {
    throw unreadable(`Two columns are headed “${headingAt(header, twice)}”. Remove or rename one of them`);
  }
  return header;
}

function headingAt({ cells }: Header, place: number): string {
  return clipped(tidy(cells[place] ?? ''), 60);
}

const TOO_MANY_CELLS = refuse(
  'shifted',
  'This row has more cells than there are headings. Put quotation marks around a value that holds a comma',
);

/**
 * An unquoted delimiter, as in 17,5, shifts the later cells to the right, and the surplus cell may be blank.
 * Blank surplus cells are therefore accepted only if every row has them, as with a trailing delimiter.
 */
function mapRowsToLines(rows: GridRow[], header: Header): RawLine[] {
  const headingCount = header.cells.length;
  const minCellCount = rows.reduce((count, { cells }) => Math.min(count, cells.length), Infinity);
  const expectedCellCount = Math.max(headingCount, minCellCount);
  return rows.map(({ row, cells }) => {
    const cellsByField: RawLine['cells'] = {};
    for (const [field, index] of header.places) cellsByField[field] = tidy(cells[index] ?? '') || undefined;
    const isShifted = cells.length > expectedCellCount || cells.slice(headingCount).some(isFilled);
    return { row, cells: cellsByField, refusals: isShifted ? [TOO_MANY_CELLS] : [] };
  });
}

/** Totals at the foot, units under the headings, a ruled line, or a note beside the table. */
function isAside({ cells }: GridRow, { places }: Header, isLast: boolean): boolean {
  if (isLast && /^(grand)?totals?$/.test(keyOf(cells.find(isFilled) ?? ''))) return true;
  return [...places.values()].every((place) =>
    /^\s*\([^()]*\)\s*$|^[^\p{L}\p{N}]*$/u.test(cells[place] ?? ''),
  );
}

function sayAsides(asides: GridRow[]): string[] {
  if (asides.length === 0) return [];
  const numbers = clipped(asides.map(({ row }) => row).join(', '), 60);
  return [`Totals, units and notes are not read: ${asides.length > 1 ? 'rows' : 'row'} ${numbers}`];
}

export function tableIn(sheets: Sheet[], importer: Importer): Table {
  const header = findHeader(sheets, importer);
  const below = header.sheet.rows.filter(({ row }) => row > header.row);
  const asides = new Set(below.filter((row) => isAside(row, header, row === below.at(-1))));
  const rows = below.filter((row) => !asides.has(row));
  if (rows.length === 0)
    throw unreadable('This file has headings but no rows. Fill it in and choose it again');

  const warnings = sayAsides([...asides]);
  if (sheets.filter((sheet) => sheet.rows.length > 0).length > 1) {
    warnings.push(`Only the sheet “${header.sheet.name}” is read`);
  }

  const used = new Set(header.places.values());
  return {
    lines: mapRowsToLines(rows, header),
    headings: Object.fromEntries(
      [...header.places].map(([field, place]) => [field, headingAt(header, place)]),
    ),
    unusedColumns: getHeadingKeys(header.cells).flatMap((key, place) =>
      key && !used.has(place) && rows.some(({ cells }) => isFilled(cells[place] ?? ''))
        ? headingAt(header, place)
        : [],
    ),
    warnings,
  };
}

/** Turns each cell into its field's value, or into a refusal that names the field. */
export function readLines(lines: RawLine[], { columns }: Importer): Line<Record<string, unknown>>[] {
  const readers = Object.entries(columns).map(([field, { cell }]) => ({
    field,
    reader: typeof cell === 'function' ? cell(lines.map(({ cells }) => cells)) : cell,
  }));
  return lines.map((line) => {
    const fields: Record<string, unknown> = {};
    const refusals: Refusal[] = [...line.refusals];
    for (const { field, reader } of readers) {
      const text = line.cells[field];
      if (text === undefined) continue;
      const { data, error } = reader.safeParse(text);
      const problem = damageTo(text) ?? error?.issues[0]?.message;
      if (problem) refusals.push(refuse('bad_cell', problem, field));
      else fields[field] = data;
    }
    return { ...line, fields, refusals };
  });
}
