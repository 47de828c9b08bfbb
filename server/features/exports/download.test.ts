import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { statusesOf } from '@lanyard/test/server/client';
import { exported, rowsOf } from '@lanyard/test/server/csv';
import { test } from '@lanyard/test/server/fixtures';
import { about, submitClaim } from '@lanyard/test/server/steps';
import { sql } from 'kysely';
import { afterEach, expect, vi } from 'vitest';
import { beginCall } from '../../platform/call';
import { exportSheet, ROWS_A_BATCH, STALL_MS } from './download';
import { awaitTurn, endTurn, LONGEST_WAIT_MS, MOST_AT_ONCE } from './turns';

const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };
const asking = (kind, query = FEBRUARY) => ({ params: { kind }, query });
const PATIENTLY = { timeout: 30_000 };

afterEach(() => vi.useRealTimers());

async function countTo(company, user, rows) {
  const sheet = {
    source: sql`users person, generate_series(1, ${rows}::integer) n where person.id = ${user.id}`,
    recordId: sql`n`,
    order: sql`n`,
    columns: {},
  };
  const call = { ...beginCall(company.services), user };
  return (await exportSheet(call, sheet, { fileName: 'count.csv', subject: 'Count', extent: 'all' })).body;
}

const OPEN_CURSORS = sql`pg_stat_activity where datname = current_database() and query like 'fetch %'`;
const openCursors = async ({ db }) => (await sql`select from ${OPEN_CURSORS}`.execute(db)).rows.length;

test('a file has a byte-order mark, CRLF and a name, also when it has no rows', async ({ team }) => {
  const response = await team.finance.send('getExport', asking('wallets'));
  expect(response.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(response.headers.get('content-disposition')).toContain('wallets-2027-02-01-to-2027-02-28.csv');
  expect(Buffer.from(await response.arrayBuffer()).toString()).toMatch(/^\uFEFFRecord id,[^\n]+\r\n$/);
});

test('users’ text arrives whole, and never as a formula', async ({ team }) => {
  const plain = ['Zoë said "go", twice\nand left', '2 + 2 - 1'];
  const risky = ['=1+1', '+65 call', '-2+3', '@SUM(A1)', '=1+1\nsecond line', '＝1+1'];
  for (const description of [...plain, ...risky]) {
    await team.manager.call('approveRequest', about(await submitClaim(team.staff, { description })));
  }
  const rows = await exported(team.finance, 'claims', FEBRUARY.from, FEBRUARY.to);
  expect(rows.map((row) => row.Description).sort()).toEqual(
    [...plain, ...risky.map((it) => `'${it}`)].sort(),
  );
});

test('administrators export time, finance exports money too, and nobody else exports', async ({
  company,
  team,
}) => {
  const admin = await company.hire({ roles: ['admin'] });
  const statuses = (person, kinds) => statusesOf(kinds.map((kind) => person.send('getExport', asking(kind))));
  const time = ['attendance', 'overtime', 'leave'];
  const money = ['claims', 'payouts', 'wallets'];

  expect(await statuses(team.finance, [...time, ...money])).toEqual(Array(6).fill(200));
  expect(await statuses(admin, time)).toEqual([200, 200, 200]);
  expect(await statuses(admin, money)).toEqual([403, 403, 403]);
  expect(await statuses(team.manager, [...time, ...money])).toEqual(Array(6).fill(403));
});

test('an export is logged, and a refused one is not', async ({ company, team }) => {
  const refusal = (kind, query) => team.finance.refusal('getExport', asking(kind, query));
  expect(await refusal('leave', { from: '2027-02-02', to: '2027-02-01' })).toMatchObject({
    status: 422,
    fields: { to: 'Choose 2 Feb 2027 or later' },
  });
  expect((await refusal('leave', { from: '2027-02-30', to: '2027-03-01' })).status).toBe(400);
  expect((await refusal('medical')).status).toBe(404);

  await team.finance.call('getExport', asking('leave'));
  expect(await company.db.selectFrom('auditLog').selectAll().execute()).toMatchObject([
    { actorId: team.finance.id, field: 'export', subject: 'Leave', became: '1 – 28 Feb 2027' },
  ]);
});

test('no row is lost or repeated at the edge of a batch', async ({ company, team }) => {
  for (const length of [ROWS_A_BATCH - 1, ROWS_A_BATCH, 2 * ROWS_A_BATCH + 1]) {
    const file = await text(await countTo(company, team.finance, length));
    expect(rowsOf(file).map((row) => +row['Record id'])).toEqual(Array.from({ length }, (_, n) => n + 1));
    expect(file).not.toContain('\r\n\r\n');
  }
});

test('a download that is abandoned gives its connection back', async ({ company, team }) => {
  const site = await company.addSite({ name: 'Long name '.repeat(100) });
  await sql`
    insert into attendance (id, user_id, site_id, clock_in_at, clock_out_at, clock_in_lat, clock_in_lng, accuracy_m, distance_m)
    select gen_random_uuid(), ${team.staff.id}, ${site.id}, '2027-02-01', '2027-02-01', 0, 0, 0, 0
    from generate_series(1, 30000)`.execute(company.db);

  const response = await team.finance.send('getExport', asking('attendance'));
  expect(await openCursors(company)).toBe(1);
  await response.body.cancel();
  await expect.poll(() => openCursors(company), PATIENTLY).toBe(0);
});

test('a reader who stalls is cut off, with little read ahead', async ({ company, team }) => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const body = await countTo(company, team.finance, 100_000);
  await once(body, 'readable');
  const failure = once(body, 'error');

  expect(await openCursors(company)).toBe(1);
  expect(body.readableLength + body.writableLength).toBeLessThan(200_000);
  vi.advanceTimersByTime(STALL_MS - 1);
  expect(body.destroyed).toBe(false);
  vi.advanceTimersByTime(1);
  vi.useRealTimers();

  await failure;
  await expect.poll(() => openCursors(company), PATIENTLY).toBe(0);
});

test('a cut connection breaks the file off, and later exports still get a turn', async ({
  company,
  team,
}) => {
  for (let cut = 0; cut <= MOST_AT_ONCE; cut++) {
    const body = await countTo(company, team.finance, 100_000);
    await once(body, 'readable');
    const failure = once(body, 'error');
    await sql`select pg_terminate_backend(pid, 10000) from ${OPEN_CURSORS}`.execute(company.db);
    body.resume();
    await failure;
    expect(body.readableEnded).toBe(false);
  }
  expect((await team.finance.send('getExport', asking('leave'))).status).toBe(200);
});

test('an export beyond the limit takes the next turn that ends, or is refused when none does', async () => {
  for (let turn = 0; turn < MOST_AT_ONCE; turn++) await awaitTurn();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const waiting = Promise.allSettled([awaitTurn(), awaitTurn()]);
  vi.advanceTimersByTime(LONGEST_WAIT_MS - 1);
  endTurn();
  vi.advanceTimersByTime(1);

  expect(await waiting).toMatchObject([
    { status: 'fulfilled' },
    { reason: { refusal: { code: 'too_many' } } },
  ]);
  for (let turn = 0; turn < MOST_AT_ONCE; turn++) endTurn();
});
