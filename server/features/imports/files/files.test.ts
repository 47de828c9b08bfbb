import { IMPORT_MAX_BYTES } from '@lanyard/core/rules/imports';
import { faultsIn, test } from '@lanyard/test/server/imports';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import writeWorkbook from 'write-excel-file/node';

const CLEAN =
  'E-mail,Name,Employee number\nzoe@example.com,Zoë Müller,001\nsam@example.com,"O\'Neil, Sam",002\n';
const SEMICOLONS =
  "E-mail;Name;Employee number\nzoe@example.com;Zoë Müller;001\nsam@example.com;O'Neil, Sam;002\n";
const CELLS = SEMICOLONS.trim()
  .split('\n')
  .map((line) => line.split(';'));

const workbook = (...input) => writeWorkbook(...input).toBuffer();
const gist = ({ counts, rows }) => ({ counts, rows: rows.map((row) => ({ ...row, row: null })) });

test('a file as people save it gives the same result as a clean one', async ({ desk }) => {
  const clean = gist(await desk.preview('people', CLEAN));
  expect(clean.rows.map(({ subject }) => subject)).toEqual(['Zoë Müller', "O'Neil, Sam"]);

  for (const [how, text] of Object.entries({
    'byte-order mark, semicolons and CRLF': `\uFEFF${SEMICOLONS.replaceAll('\n', '\r\n')}`,
    tabs: SEMICOLONS.replaceAll(';', '\t'),
    'two kinds of line end': CLEAN.replace('\n', '\r\n'),
    'a title with commas': `Staff, all sites, 2027\n\n${SEMICOLONS}`,
    'a line that names the separator': `sep=;\n${SEMICOLONS}`,
    'empty rows': SEMICOLONS.replaceAll('\n', '\n;;\n  \n'),
    'an empty last column': CLEAN.replaceAll('\n', ',\n'),
    'other headings': CLEAN.replace(/.*/, ' EMAIL ,full_name,Employee No. (optional)'),
    'a space after each comma': CLEAN.replace(/,(?! )/g, ', '),
    'decomposed accents': CLEAN.normalize('NFD'),
    'pasted spaces': CLEAN.replace('Zoë ', '\u200BZoë\u00A0 '),
    'a code fence': `\`\`\`csv\n${CLEAN}\`\`\``,
    'a row of units': CLEAN.replace('\n', '\n(work),,(3 digits)\n'),
    'a note beside the table': `${CLEAN},,,checked in May\n`,
    'a row of totals': `${CLEAN}Total,2,\n`,
  })) {
    expect(gist(await desk.preview('people', text)), how).toEqual(clean);
  }
});

test('rows are numbered as a spreadsheet shows them', async ({ desk }) => {
  const csv = ['Staff', '', 'E-mail,Name', 'a@example.com,"Two\nlines"', '', 'wrong,B'];
  const xlsx = await workbook([
    ['Staff'],
    [],
    ['E-mail', 'Name'],
    ['a@example.com', 'A'],
    [],
    ['wrong', 'B'],
  ]);
  expect(faultsIn(await desk.preview('people', csv))).toEqual([expect.stringMatching(/^6 E-mail/)]);
  expect(faultsIn(await desk.preview('people', xlsx, 'a.xlsx'))).toEqual([
    expect.stringMatching(/^6 E-mail/),
  ]);
});

test('a workbook reads as its CSV does, from the sheet that has the headings', async ({ desk }) => {
  const file = await workbook([
    { sheet: 'Notes', data: [['Ask the office']] },
    { sheet: 'Staff', data: CELLS },
  ]);
  const report = await desk.preview('people', file, 'Staff.XLSX');
  expect(gist(report)).toEqual(gist(await desk.preview('people', CLEAN)));
  expect(report.warnings).toContain('Only the sheet “Staff” is read');
});

test('a workbook’s numbers, truths and dates are read as it shows them', async ({ desk }) => {
  await desk.save(
    'sites',
    await workbook([
      ['Name', 'Lat', 'Lng', 'Radius', 'Everyone'],
      [12, 0.1 + 0.2, -1e-7, 200, true],
    ]),
    'a.xlsx',
  );
  expect(await desk.stored('sites')).toMatchObject([
    { name: '12', lat: 0.3, lng: -1e-7, radiusM: 200, everyone: true },
  ]);

  await desk.save(
    'holidays',
    await workbook(
      [
        ['Date', 'Name'],
        [new Date('2027-05-01'), 'Labour Day'],
      ],
      { dateFormat: 'mm/dd/yyyy' },
    ),
    'a.xlsx',
  );
  expect(await desk.stored('holidays')).toEqual([{ date: '2027-05-01', name: 'Labour Day' }]);
});

test('columns that hold something and are not used are named', async ({ desk }) => {
  const { unusedColumns } = await desk.preview('people', [
    'E-mail,Name,Moblie,Fax',
    'a@example.com,A,+6581230000,',
  ]);
  expect(unusedColumns).toEqual(['Moblie']);
});

test('rows that are passed over are named', async ({ desk }) => {
  const { warnings } = await desk.preview('people', `${CLEAN}---,---,---\nTotal,2,\n`);
  expect(warnings).toContain('Totals, units and notes are not read: rows 4, 5');
});

test('each template loads once it is filled in', async ({ desk }) => {
  for (const [kind, row] of Object.entries({
    sites: 'North Yard,1.3,103.8,200,No,Yes',
    people: 'a@example.com,A,+65 8123 0000,001,admin@example.com,Staff,North Yard,0042,Yes',
    holidays: '2027-12-25,Christmas Day,2027-12-25',
  })) {
    const template = await desk.admin.call('getImportTemplate', { params: { kind } });
    expect(await desk.save(kind, `${template}${row}`)).toMatchObject({
      counts: { added: 1 },
      unusedColumns: [],
    });
  }
});

test('a file that cannot be read is refused with the cause and the cure', async ({ desk }) => {
  for (const [content, name, words] of [
    [Buffer.from(CLEAN, 'latin1'), 'a.csv', /not UTF-8.*“CSV UTF-8”/],
    [Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'), 'a.csv', /not UTF-8.*“CSV UTF-8”/],
    [CLEAN.replace('ë', '\uFFFD'), 'a.csv', /Row 2, Name: .*not text/],
    [CLEAN.replace('ë', '\0'), 'a.csv', /Row 2, Name: .*not text/],
    [CLEAN.replace('Sam"', 'Sam'), 'a.csv', /Row 3 has a quotation mark/],
    ['', 'a.csv', /is empty/],
    ['E-mail,Name\n,\n', 'a.csv', /no rows/],
    ['Name,Mobile\nA,1', 'a.csv', /no column headed “E-mail”/],
    ['E-mail,Name,NAME\na@example.com,A,B', 'a.csv', /Two columns are headed “Name”/],
    [CLEAN, 'a.xlsx', /not really \.xlsx/],
    [(await workbook(CELLS)).subarray(0, 900), 'a.xlsx', /damaged/],
    [CLEAN, 'a.xls', /cannot read people from \.xls files/],
  ]) {
    expect((await desk.refusal('people', content, name)).message).toMatch(words);
  }
});

test('a file may have 10 MB, and not a byte more', async ({ desk }) => {
  const ofSize = (size: number) => 'E-mail,Name,Notes\na@example.com,A,'.padEnd(size, 'x');
  expect((await desk.preview('people', ofSize(IMPORT_MAX_BYTES))).counts.added).toBe(1);
  expect(await desk.refusal('people', ofSize(IMPORT_MAX_BYTES + 1))).toMatchObject({ status: 413 });
});

test('a file may have 50,000 rows, and not 50,001', async ({ desk }) => {
  const ofRows = (length: number) => [
    'E-mail,Name',
    ...Array.from({ length }, (_, n) => `p${n}@example.com,P`),
  ];
  expect((await desk.preview('people', ofRows(50_000))).counts.added).toBe(50_000);
  expect(await desk.refusal('people', ofRows(50_001))).toMatchObject({
    status: 413,
    message: expect.stringContaining('50,000 rows'),
  });
});

test('a small workbook that would fill the memory is refused', async ({ desk }) => {
  const parts = unzipSync(await workbook(CELLS));
  const sheet = 'xl/worksheets/sheet1.xml';
  const refusalWith = (change: (xml: string) => string) =>
    desk.refusal(
      'people',
      Buffer.from(zipSync({ ...parts, [sheet]: strToU8(change(strFromU8(parts[sheet]))) }, { level: 1 })),
      'a.xlsx',
    );
  const stray = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';

  expect((await refusalWith((xml) => xml.padEnd(65 * 1024 * 1024))).message).toContain(
    'unpacks to more than 64 MB',
  );
  expect((await refusalWith((xml) => xml.replace('</sheetData>', stray))).message).toContain(
    'far outside its table',
  );
});

test('an error cell in a workbook is refused by row and column', async ({ desk }) => {
  const entries = unzipSync(await workbook(CELLS));
  const sheetPath = 'xl/worksheets/sheet1.xml';
  const errorCell = '<c r="C2" t="e"><f>NA()</f><v>#N/A</v></c>';
  entries[sheetPath] = strToU8(strFromU8(entries[sheetPath]).replace(/<c r="C2".*?<\/c>/, errorCell));

  const report = await desk.preview('people', Buffer.from(zipSync(entries)), 'a.xlsx');
  expect(faultsIn(report)).toEqual([expect.stringMatching(/^2 Employee number: A formula has failed/)]);
});

test('an unquoted comma is refused even if the surplus cell is blank', async ({ desk }) => {
  const report = await desk.preview('people', `${CLEAN}bo@example.com,Berg, Bo,\n`);
  expect(faultsIn(report)).toEqual([expect.stringMatching(/^4 : This row has more cells/)]);
});

test('a trailing delimiter on every data row is accepted', async ({ desk }) => {
  const report = await desk.preview('people', ['E-mail,Name', 'a@example.com,A,', 'b@example.com,B,']);
  expect(report.counts.added).toBe(2);
});

test.for(['Radius (km)', 'Radius (in feet)', 'Radius (yards)'])(
  'the column %s is not read as metres',
  async (heading, { desk }) => {
    const report = await desk.preview('sites', [`Name,Lat,Lng,${heading}`, 'North Yard,1.3,103.8,200']);
    expect(report.unusedColumns).toEqual([heading]);
  },
);
