import type { User } from '@lanyard/core/api/home';
import { USER_COLUMNS } from '@lanyard/server/platform/sessions';
import { fileClaim } from './claims';
import { verdictOn, type Stage } from './stage';

export async function payouts(stage: Stage): Promise<void> {
  const { as, call, people } = stage;
  const { manager, finance, payroll, surveyor, welder } = people;

  async function credit(person: User, offset: number, amount: string, description: string): Promise<void> {
    const claim = await fileClaim(stage, person, offset - 1, 'materials', amount, description);
    await as(manager, offset)('approveRequest', verdictOn(claim));
  }
  async function withdraw(person: User, offset: number, amount: string): Promise<string> {
    return (await as(person, offset)('requestWithdrawal', { body: { amount } })).id;
  }

  await credit(surveyor, -34, '246.00', 'Marker stakes and spray paint');
  await credit(welder, -33, '318.75', 'Electrodes and a gas refill');
  const requestIds = [await withdraw(surveyor, -32, '120'), await withdraw(welder, -31, '200')];
  const { id, version } = await as(finance, -30)('startPaymentRun', { body: { requestIds } });
  await as(finance, -28)('payPaymentRun', { params: { id }, body: { version, reference: 'GIRO 20388' } });

  await as(payroll, -3)('startPaymentRun', {
    body: { requestIds: [await withdraw(surveyor, -6, '60'), await withdraw(welder, -5, '118.75')] },
  });
  await withdraw(surveyor, -1, '66');

  const leaver = await call.db
    .insertInto('users')
    .values({
      email: 'former.driver@example.com',
      displayName: 'Demo Former Driver',
      managerId: manager.id,
      bankLast4: '0719',
      employeeNo: '090',
      createdAt: manager.createdAt,
    })
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
  await credit(leaver, -26, '14.60', 'Ratchet straps');
  await call.db.updateTable('users').set({ active: false }).where('id', '=', leaver.id).execute();
}
