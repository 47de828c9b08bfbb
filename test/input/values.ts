const UNUSED_ID = '00000000-0000-4000-8000-000000000000';
const VALID_INSTANT = '2027-02-01T08:00:00+08:00';

export const WRONG_TYPES = [undefined, null, true, 7, 'text', [], { key: 'value' }];

export const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308, -1e308];

/** Longer than any text field allows. */
export const LONG_TEXT = 'x'.repeat(5000);

export const STRINGS = [
  '',
  'a\0b',
  'a\ud800',
  `%_\\'"`,
  LONG_TEXT,
  '-1',
  '0',
  '1e308',
  '9999999999.99',
  '9'.repeat(30),
];

const DATES = ['2027-02-30', '0000-01-01', '9999-12-31', '2000-01-01', '2100-12-31'];
const INSTANTS = [
  '2027-02-30T08:00:00Z',
  '9999-12-31T23:59:59Z',
  '2027-02-01T08:00:00+23:59',
  '2000-01-01T00:00:00+14:00',
  '2100-12-31T23:59:59-12:00',
  `2027-02-01T08:00:00.${'9'.repeat(400)}Z`,
];
const CLOCK_TIMES = ['00:00', '23:59', '24:00', '12:60'];

/** As many distinct ids as the longest list allows. */
export const LONG_ID_LIST = Array.from({ length: 20_000 }, () => crypto.randomUUID());

/** Every shape of sort key that a cursor holds. */
const SORT_KEYS = [
  [VALID_INSTANT, UNUSED_ID],
  [true, VALID_INSTANT, UNUSED_ID],
  ['onSite', 'North Yard', 'Name', UNUSED_ID],
];

function listSortKeyMutations(sortKey: unknown[]) {
  return sortKey.flatMap((element, index) => {
    const values = [null, 'a\0b', 'a\ud800', ...(element === VALID_INSTANT ? INSTANTS : [])];
    return values.map((value) => sortKey.with(index, value));
  });
}

const encodeCursor = (sortKey: unknown) => Buffer.from(JSON.stringify(sortKey)).toString('base64url');

/** Cursors that decode to JSON: other types, offsets, dates, and each sort key with one element replaced. */
export const CURSORS = [
  null,
  {},
  [],
  ...NUMBERS,
  ...DATES,
  ...SORT_KEYS,
  ...SORT_KEYS.flatMap(listSortKeyMutations),
].map(encodeCursor);

/** Further values for a string field. The name selects them, since a field that may be blank declares no format. */
export const STRINGS_BY_FIELD_NAME: [RegExp, string[]][] = [
  [/^id$|Ids?$|To$/, [UNUSED_ID]],
  [/^(date|from|to)$|Date$/, DATES],
  [/At$/, INSTANTS],
  [/Time$/, CLOCK_TIMES],
  [/^cursor$/, CURSORS],
];
