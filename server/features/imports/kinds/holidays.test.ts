import { faultsIn, test } from '@lanyard/test/server/imports';
import { expect } from 'vitest';

const event = (name: string, start: string, ...more: string[]) => [
  'BEGIN:VEVENT',
  `UID:${name.split(' ')[0]}`,
  `SUMMARY:${name}`,
  start.includes('T') ? `DTSTART:${start}` : `DTSTART;VALUE=DATE:${start}`,
  ...more,
  'END:VEVENT',
];
const calendar = (...events: string[][]) => [
  'BEGIN:VCALENDAR',
  'VERSION:2.0',
  ...events.flat(),
  'END:VCALENDAR',
];
const days = ({ rows }, wanted = 'added') =>
  rows
    .filter(({ outcome, date }) => date && outcome === wanted)
    .map(({ date, subject }) => `${date} ${subject}`);

test('an event lasts up to its end date, and not through it', async ({ desk }) => {
  const file = calendar(
    event('Lunar New Year', '20270206', 'DTEND;VALUE=DATE:20270208'),
    event('New Year’s Day', '20270101', 'DTEND;VALUE=DATE:20270102'),
    event('Labour Day', '20270501'),
    event('Called off', '20270601', 'STATUS:CANCELLED'),
    event('Long ago', '19991231'),
  );
  expect(days(await desk.preview('holidays', file, 'days.ICS'))).toEqual([
    '2027-01-01 New Year’s Day',
    '2027-02-06 Lunar New Year',
    '2027-02-07 Lunar New Year',
    '2027-05-01 Labour Day',
  ]);
});

test('an endless series gives this year and the next, and one that ends gives all its dates', async ({
  desk,
}) => {
  const file = calendar(
    event('Thanksgiving', '19701126', 'RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=4TH'),
    event('Founding', '20270301', 'RRULE:FREQ=YEARLY;COUNT=4', 'EXDATE;VALUE=DATE:20290301'),
    event('Founding moved', '20280303', 'RECURRENCE-ID;VALUE=DATE:20280301'),
    event('Easter', '20270329', 'RDATE;VALUE=DATE:20280417'),
  );
  expect(days(await desk.preview('holidays', file, 'days.ics'))).toEqual([
    '2027-03-01 Founding',
    '2027-03-29 Easter',
    '2027-11-25 Thanksgiving',
    '2028-03-03 Founding moved',
    '2028-04-17 Easter',
    '2028-11-23 Thanksgiving',
    '2030-03-01 Founding',
  ]);
});

test('observances, regional days and parts of a day start unticked, and are saved only once ticked', async ({
  desk,
}) => {
  const file = calendar(
    event(
      'Valentine',
      '20270214',
      'DESCRIPTION:Observance\\nTo hide observances\\, go to Google Calendar Settings',
    ),
    event('Fasching', '20270209', 'DESCRIPTION:Gedenktag\\nIn den Google Kalender-Einstellungen ausblenden'),
    event('Andrew', '20271130', 'DESCRIPTION:Public holiday in Scotland'),
    event('Breakfast', '20270310T230000Z', 'DTEND:20270311T010000Z'),
    event('Gifts', '20271225', 'DESCRIPTION:Observance'),
    event('Christmas', '20271225', 'DESCRIPTION:Public holiday'),
  );
  expect(days(await desk.save('holidays', file, 'basic.ics'), 'skipped')).toEqual([
    '2027-02-09 Fasching',
    '2027-02-14 Valentine',
    '2027-03-11 Breakfast',
    '2027-11-30 Andrew',
  ]);
  expect(await desk.stored('holidays')).toEqual([{ date: '2027-12-25', name: 'Christmas' }]);

  await desk.admin.call('importTickedHolidays', {
    body: { holidays: [{ date: '2027-11-30', name: 'Andrew' }] },
  });
  expect(days(await desk.preview('holidays', file, 'basic.ics'), 'unchanged')).toEqual([
    '2027-11-30 Andrew',
    '2027-12-25 Christmas',
  ]);
});

test('a calendar may give 1,000 days, all of them listed, and not 1,001', async ({ desk }) => {
  const daily = (count: number) => calendar(event('Day', '20270101', `RRULE:FREQ=DAILY;COUNT=${count}`));
  expect((await desk.preview('holidays', daily(1000), 'a.ics')).rows).toHaveLength(1000);
  expect(await desk.refusal('holidays', daily(1001), 'a.ics')).toMatchObject({ status: 413 });
});

test.for([
  ['is cut short', calendar(event('Day', '20270101')).slice(0, -2)],
  ['is a web page', ['<html>Sign in</html>']],
  ['is empty', []],
  [
    'repeats on a day that never comes',
    calendar(event('Never', '20270101', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30')),
  ],
])('a calendar that %s is refused with the cure', async ([, file], { desk }) => {
  expect(await desk.refusal('holidays', file, 'a.ics')).toMatchObject({
    status: 422,
    message: expect.stringContaining('Export the calendar again'),
  });
});

test('a date may be written in any way that has one reading', async ({ desk }) => {
  const written = [
    '2027-09-03',
    '2027/9/3',
    '3 Sep 2027',
    '03-Sep-27',
    'Friday, 3rd Sept 2027',
    'September 3, 2027',
    '2027-09-03 00:00:00',
  ];
  for (const date of written) {
    expect(days(await desk.preview('holidays', ['Date;Name', `${date};Day`])), date).toEqual([
      '2027-09-03 Day',
    ]);
  }
});

test('the order of day and month is taken from the other dates, and never guessed', async ({ desk }) => {
  const beside = (other: string) => desk.preview('holidays', ['Date,Name', '01/05/2027,A', `${other},B`]);
  expect(days(await beside('25/12/2027'))).toEqual(['2027-05-01 A', '2027-12-25 B']);
  expect(days(await beside('12/25/2027'))).toEqual(['2027-01-05 A', '2027-12-25 B']);
  expect(faultsIn(await beside('12/12/2027'))).toEqual([
    '2 Date: This could be 1 May 2027 or 5 Jan 2027. Write the month as a word',
  ]);
});

test('a row runs through its last day, which must be a real one and not before the first', async ({
  desk,
}) => {
  const until = (last: string) =>
    desk.preview('holidays', ['Date,Last day,Name', `2027-02-27,${last},Break`]);
  expect(days(await until('2027-03-01'))).toEqual([
    '2027-02-27 Break',
    '2027-02-28 Break',
    '2027-03-01 Break',
  ]);
  expect(faultsIn(await until('2027-02-26'))).toEqual(['2 Last day: The last day is before the first']);
  expect(faultsIn(await until('46447'))).toEqual([expect.stringContaining('Format the column as dates')]);
  expect(faultsIn(await until('2027-02-29'))).toEqual(['2 Last day: Write a real date, such as 25 Dec 2027']);
});

test('the Date column determines the order of day and month in the Last day column', async ({ desk }) => {
  const report = await desk.preview('holidays', ['Date,Last day,Name', '28/02/2027,01/03/2027,Break']);
  expect(days(report)).toEqual(['2027-02-28 Break', '2027-03-01 Break']);
});

test('a numeric date with a two-digit year is refused with the cause', async ({ desk }) => {
  const report = await desk.preview('holidays', ['Date,Name', '25/12/27,Christmas Day']);
  expect(faultsIn(report)).toEqual([expect.stringContaining('Write the year with four digits')]);
});
