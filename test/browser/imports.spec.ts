import { expect, test } from './fixtures';

const file = (name: string, ...lines: string[]) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(lines.join('\r\n')),
});

test('an administrator sees the refused row, puts it right and imports the file once', async ({
  company,
  phoneOf,
}) => {
  const desk = await phoneOf(await company.hire({ roles: ['admin'] }), '/admin');
  const staff = (phone: string) =>
    file('staff.csv', 'E-mail;Name;Mobile', 'zoe@example.com;Zoë Müller;', `sam@example.com;Sam;${phone}`);
  const headcount = async () => (await company.db.selectFrom('users').select('id').execute()).length;

  await desk.tap(/^Import/);
  await desk.tap('People', 'tab');
  const download = desk.page.waitForEvent('download');
  await desk.tap('Get the template');
  expect((await download).suggestedFilename()).toBe('people-template.csv');

  await desk.chooseFiles('Choose a file', file('sites.csv', 'Name,Latitude', 'North Yard,1.3'));
  await desk.sees('This file has no column headed “E-mail”');

  await desk.chooseFiles('Choose a file', staff('8123'));
  await desk.sees('Row 3');
  await desk.sees('Mobile: 8123');
  await desk.sees('Nothing can be imported yet');

  await desk.chooseFiles('Choose another file', staff('+65 8123 4567'));
  await desk.sees('Without a mobile number, 1 person cannot sign in');
  expect(await headcount()).toBe(1);
  await desk.tap('Import 2 people');
  await desk.sees('Imported 2 people');
  expect(await headcount()).toBe(3);

  await desk.chooseFiles('Choose another file', staff('+65 8123 4567'));
  await desk.sees('This file has nothing to add or change');
});

test('only the holidays that are ticked are imported', async ({ company, phoneOf }) => {
  const desk = await phoneOf(await company.hire({ roles: ['admin'] }), '/admin/import?kind=holidays');
  const events = [
    ['20270101', 'New Year', 'Public holiday'],
    ['20270214', 'Valentine', 'Observance'],
    ['20271224', 'Christmas Eve', 'Observance'],
    ['20280101', 'New Year', 'Public holiday'],
  ].flatMap(([date, name, words]) => [
    'BEGIN:VEVENT',
    `DTSTART;VALUE=DATE:${date}`,
    `SUMMARY:${name}`,
    `DESCRIPTION:${words}`,
    'END:VEVENT',
  ]);

  await desk.chooseFiles('Choose a file', file('basic.ics', 'BEGIN:VCALENDAR', ...events, 'END:VCALENDAR'));
  await expect(desk.control(/^Valentine/, 'checkbox')).not.toBeChecked();
  await desk.tap(/^Christmas Eve/, 'checkbox');
  await desk.tap('Untick all of 2028');
  await desk.tap('Import 2 holidays');
  await desk.sees('Imported 2 holidays');

  expect(await company.db.selectFrom('holidays').selectAll().orderBy('date').execute()).toEqual([
    { date: '2027-01-01', name: 'New Year' },
    { date: '2027-12-24', name: 'Christmas Eve' },
  ]);
});
