import { z } from 'zod';
import { text, typedMoney } from './fields';
import { policy } from './home';
import { ADMIN, defineRoutes } from './route';

export const policyFields = z.object({
  claimMaxPerItem: typedMoney,
  medicalAnnualCap: typedMoney,
  minWithdrawal: typedMoney,
  supportNote: text(1000),
});

export const policyRoutes = defineRoutes({
  getPolicy: {
    method: 'GET',
    path: '/admin/policy',
    summary: 'The limits and the IT-support note',
    access: ADMIN,
    answer: policy,
  },
  updatePolicy: {
    method: 'PATCH',
    path: '/admin/policy',
    summary: 'Change the fields that are sent. Requests already submitted are not checked again',
    access: ADMIN,
    body: policyFields.partial(),
    answer: policy,
  },
});
