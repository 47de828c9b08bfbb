import type { MedicalAllowance, MedicalRequest, medicalRoutes } from '@lanyard/core/api/medical';
import { yearOf } from '@lanyard/core/rules/calendar';
import { checkMedical } from '@lanyard/core/rules/medical';
import { enforce } from '@lanyard/core/rules/refusal';
import type { FakeHandlers, UserContext } from '../context';
import { subtractAmount, sumAmounts } from '../money';
import {
  COUNTED_STATUSES,
  createRequestBase,
  getOwnRequestPage,
  listOwnRequests,
  submitRequest,
} from '../requests';
import { checkPhotoOwnership } from './photos';

function getMedicalAllowance(context: UserContext): MedicalAllowance {
  const year = yearOf(context.today);
  const cap = context.store.policy.medicalAnnualCap;
  const requests = listOwnRequests(context, 'medical', COUNTED_STATUSES).filter(
    ({ createdAt }) => yearOf(createdAt) === year,
  );
  const used = sumAmounts(requests);
  const pending = sumAmounts(requests.filter(({ status }) => status === 'pending'));
  return { year, cap, used, pending, remaining: subtractAmount(cap, used) };
}

export const medicalHandlers: FakeHandlers<typeof medicalRoutes> = {
  getMedicalAllowance,
  listMedical: (context, { query }) => getOwnRequestPage(context, 'medical', query),

  requestMedical(context, { body }) {
    enforce(
      checkMedical({ amount: body.amount, photoCount: body.photoIds.length }, getMedicalAllowance(context)),
    );
    enforce(checkPhotoOwnership(context, body.photoIds));
    return submitRequest<MedicalRequest>(context, {
      ...createRequestBase(context),
      ...body,
      targetType: 'medical',
    });
  },
};
