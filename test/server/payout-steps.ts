import { medicalBill } from './leave-steps';
import { about, fundWallet } from './steps';

export async function waitingWithdrawal(team, amount: string) {
  await fundWallet(team, amount);
  return team.staff.call('requestWithdrawal', { body: { amount } });
}

export async function approvedMedical({ staff, manager }, amount: string) {
  const request = await staff.call('requestMedical', await medicalBill(staff, amount));
  return manager.call('approveRequest', about(request));
}
