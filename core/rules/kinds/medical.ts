import { medicalRequest, type MedicalRequest } from '../../api/medical';
import { dayOf } from '../calendar';
import { RELATION_NAMES } from '../medical';
import { sayDay, sayMoney } from '../wording';
import type { Kind } from './kind';

export const medicalKind: Kind<MedicalRequest> = {
  schema: medicalRequest,
  name: 'Medical funds',
  plural: 'Medical',
  summary: ({ amount, createdAt }, currency) => ({
    title: 'Medical funds',
    when: sayDay(dayOf(createdAt)),
    figure: sayMoney(amount, currency),
  }),
  facts: ({ amount, relation, description }, currency) => [
    { topic: 'money', label: 'Amount', value: sayMoney(amount, currency) },
    { topic: 'person', label: 'Patient', value: relation ? RELATION_NAMES[relation] : '' },
    { topic: 'note', label: 'Description', value: description },
  ],
  decider: 'manager',
  urgent: true,
  onceApproved: 'finance-pays',
  conceal: (request) => ({ ...request, relation: null, description: '', photoIds: [] }),
};
