import type { Client } from './client';
import type { TestCompany } from './company';
import { uploadPhoto } from './steps';

/** An administrator, the ids of a new company's leave types, and short ways to grant, ask for and read leave. */
export async function leaveOffice(company: TestCompany) {
  const admin = await company.hire({ displayName: 'Office Administrator', roles: ['admin'] });
  const [annual, sick] = (await admin.call('listLeaveTypes')).items.map(({ id }) => id);
  const grantOf = (entitledDays: number, fields = {}) => ({
    body: { leaveTypeId: annual, year: 2027, entitledDays, ...fields },
  });
  return {
    admin,
    annual,
    sick,
    grantOf,
    grant: (entitledDays: number, fields = {}) =>
      admin.call('setEntitlements', grantOf(entitledDays, fields)),
    leave: (startDate: string, endDate = startDate, fields = {}) => ({
      body: { leaveTypeId: annual, startDate, endDate, ...fields },
    }),
  };
}

export async function annualBalance(person: Client, year?: number) {
  return (await person.call('listLeaveBalances', { query: { year } })).items[0];
}

/** The input of a medical request, with a document that is already uploaded. */
export async function medicalBill(person: Client, amount: string, fields = {}) {
  const photoIds = [(await uploadPhoto(person)).id];
  return { body: { amount, relation: 'child', description: 'Appendix operation', photoIds, ...fields } };
}
