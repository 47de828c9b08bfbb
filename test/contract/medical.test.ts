import { expect } from 'vitest';
import { medicalBill } from '../server/leave-steps';
import { about, openRequest } from '../server/steps';
import { testContract } from './contract';

async function createApprovedRequest({ staff, manager }) {
  const request = await staff.call('requestMedical', await medicalBill(staff, '1500'));
  return manager.call('approveRequest', about(request, 'Get well soon'));
}

testContract('a request above the remaining cap is refused', async (backend) => {
  const { staff } = backend;
  await createApprovedRequest(backend);
  expect(await staff.call('getMedicalAllowance')).toMatchObject({ remaining: '500.00' });
  expect(await staff.refusal('requestMedical', await medicalBill(staff, '600'))).toMatchObject({
    code: 'over_cap',
  });
});

testContract('finance cannot read the description or the documents', async (backend) => {
  const request = await createApprovedRequest(backend);
  const photoInput = { params: { id: request.photoIds[0] } };
  expect(await backend.manager.call('getPhoto', photoInput)).toBeInstanceOf(Buffer);
  expect(await backend.finance.refusal('getPhoto', photoInput)).toMatchObject({ status: 404 });
  expect(await openRequest(backend.finance, request)).toMatchObject({ description: '', photoIds: [] });
});

testContract('a paid request stays approved', async (backend) => {
  await backend.finance.call('payRequest', about(await createApprovedRequest(backend)));
  const { items } = await backend.staff.call('listMedical');
  expect(items).toMatchObject([{ status: 'approved', paidAt: expect.any(String) }]);
});
