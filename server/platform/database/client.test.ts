import { test } from '@lanyard/test/server/fixtures';
import { expect } from 'vitest';
import { lockPerson } from './locks';
import { prepareCommand } from './prepare';

const UNIQUE_VIOLATION = { code: '23505' };
const HOLIDAY = { date: '2027-05-01', name: 'Labour Day' };

const insertHoliday = prepareCommand((db, holiday) => db.insertInto('holidays').values(holiday));
const listHolidays = (db) => db.selectFrom('holidays').selectAll().execute();

async function insertHolidayTwice(db) {
  await insertHoliday(db, HOLIDAY);
  await insertHoliday(db, HOLIDAY);
}

test('a query sees the command that precedes it in a transaction', async ({ company: { db } }) => {
  const holidays = await db.transaction().execute(async (transaction) => {
    await insertHoliday(transaction, HOLIDAY);
    return listHolidays(transaction);
  });
  expect(holidays).toEqual([HOLIDAY]);
});

test('a query rejects with the error of the command that precedes it', async ({ company: { db } }) => {
  const result = db.transaction().execute(async (transaction) => {
    await insertHolidayTwice(transaction);
    return listHolidays(transaction);
  });
  await expect(result).rejects.toMatchObject(UNIQUE_VIOLATION);
});

test('a transaction whose last command fails rejects and stores nothing', async ({ company: { db } }) => {
  await expect(db.transaction().execute(insertHolidayTwice)).rejects.toMatchObject(UNIQUE_VIOLATION);
  expect(await listHolidays(db)).toEqual([]);
});

test('a transaction that throws after a command stores nothing', async ({ company: { db } }) => {
  const result = db.transaction().execute(async (transaction) => {
    await insertHoliday(transaction, HOLIDAY);
    throw new Error('Callback failed');
  });
  await expect(result).rejects.toThrow('Callback failed');
  expect(await listHolidays(db)).toEqual([]);
});

test('a command outside a transaction rejects with its own error', async ({ company: { db } }) => {
  await expect(insertHolidayTwice(db)).rejects.toMatchObject(UNIQUE_VIOLATION);
});

test('a query after a pipelined lock sees what the previous holder committed', async ({ company, team }) => {
  const { db } = company;
  const holder = await db.startTransaction().execute();
  await lockPerson(holder, team.staff.id);
  await holder.insertInto('holidays').values(HOLIDAY).execute();

  const holidays = db.transaction().execute(async (transaction) => {
    await lockPerson(transaction, team.staff.id);
    return listHolidays(transaction);
  });
  const blockedSessions = db
    .selectFrom('pgStatActivity')
    .select('pid')
    .where('datname', '=', db.fn('current_database'))
    .where('waitEventType', '=', 'Lock');
  await expect.poll(() => blockedSessions.execute(), { timeout: 10_000 }).toHaveLength(1);
  await holder.commit().execute();

  expect(await holidays).toEqual([HOLIDAY]);
});
