import { on, test } from '@lanyard/test/server/administration';
import { expect } from 'vitest';
import { beginCall, inTransaction } from '../../platform/call';
import { planPeople } from './plan';
import { savePeople } from './save';

const row = (number, fields = {}) => ({
  email: `row${number}@example.com`,
  displayName: `Row ${number}`,
  ...fields,
});

const plan = (company, patches) => planPeople(beginCall(company.services), patches);

/** Gives the number of statements that it took. */
async function save(company, patches) {
  let statements = 0;
  const db = company.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      statements++;
      return result;
    },
  });
  await inTransaction(beginCall({ ...company.services, db }), async (call) =>
    savePeople(call, await planPeople(call, patches)),
  );
  return statements;
}

test('a manager in row 300 is linked from row 2, and the same batch again changes nothing', async ({
  company,
  admin,
}) => {
  const patches = Array.from({ length: 300 }, (_, index) => row(index + 1, { roles: ['staff'] }));
  patches[1].managerEmail = 'row300@example.com';
  await save(company, patches);

  const [report] = (await admin.call('listUsers', { query: { q: 'row2@' } })).items;
  expect(await admin.call('getUser', on({ id: report.managerId }))).toMatchObject({
    displayName: 'Row 300',
    roles: ['staff', 'approver'],
  });
  expect((await plan(company, patches)).flatMap(({ changes }) => changes)).toEqual([]);
});

test('5,000 people take as many statements as one', async ({ company }) => {
  const site = await company.addSite();
  const fields = { phone: '+1 201 555 0101', bankLast4: '0042', siteIds: [site.id] };
  const forOne = await save(company, [row('', fields)]);
  const many = Array.from({ length: 5000 }, (_, index) =>
    row(index, { ...fields, employeeNo: `E${index}`, managerEmail: 'row@example.com' }),
  );
  expect(await save(company, many)).toBe(forOne);
});

test('each refusal names its row and field, and one is enough to save nothing', async ({
  company,
  admin,
}) => {
  const patches = [
    row(1, { employeeNo: '001' }),
    row(2, { phone: '12345', employeeNo: '001' }),
    row(1),
    row(3, { managerEmail: 'nobody@example.com' }),
    row(4, { managerEmail: 'row4@example.com' }),
    { email: 'row5@example.com' },
  ];
  const faults = (await plan(company, patches)).map(({ refusals }) =>
    refusals.flatMap(({ fields }) => Object.keys(fields)),
  );
  expect(faults).toEqual([
    [],
    ['phone', 'employeeNo'],
    ['email'],
    ['managerEmail'],
    ['managerEmail'],
    ['displayName'],
  ]);
  await expect(save(company, patches)).rejects.toThrow('country code');
  expect((await admin.call('listUsers')).items).toHaveLength(1);
});

test('two people may swap employee numbers in one batch', async ({ company }) => {
  const [one, other] = [await company.hire({ employeeNo: '001' }), await company.hire({ employeeNo: '002' })];
  await save(company, [
    { email: one.email, employeeNo: '002' },
    { email: other.email, employeeNo: '001' },
  ]);
  expect(await one.call('getMe')).toMatchObject({ employeeNo: '002', phone: one.phone });
});

test('a leaver is reactivated by id, and never by address', async ({ company }) => {
  const { id, email } = await company.hire({ active: false });
  expect(await plan(company, [{ email, active: true }])).toMatchObject([{ changes: [] }]);
  expect(await plan(company, [{ id, active: true }])).toMatchObject([{ changes: [{ became: 'Active' }] }]);
});
