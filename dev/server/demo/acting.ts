import { verdictOn, type Stage } from './stage';

/** Seeds a past term of an acting manager with one decision, on days on which the manager decides nothing. */
export async function seedActingDecision({ as, day, people }: Stage): Promise<void> {
  const { admin, manager, payroll, staff } = people;
  await as(admin, -50)('nameActingManager', {
    body: { managerId: manager.id, actingId: payroll.id, startDate: day(-47), endDate: day(-43) },
  });
  const overtime = await as(staff, -45)('requestOvertime', {
    body: { date: day(-46), startTime: '17:30', endTime: '19:00', reason: 'Stock count' },
  });
  await as(payroll, -44)('approveRequest', verdictOn(overtime));
}
