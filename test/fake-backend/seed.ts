import type { User } from '@lanyard/core/api/home';

export type SeedUser = Pick<User, 'displayName' | 'email' | 'phone' | 'roles'>;

/** The manager and the finance officer are optional. They exist because nobody decides their own request. */
export const SEED_USERS = {
  staff: { displayName: 'Demo Staff', email: 'staff@example.com', phone: '+12015550100', roles: [] },
  manager: {
    displayName: 'Demo Manager',
    email: 'manager@example.com',
    phone: '+12015550101',
    roles: ['approver'],
  },
  finance: {
    displayName: 'Demo Finance',
    email: 'finance@example.com',
    phone: '+12015550102',
    roles: ['finance'],
  },
} satisfies Record<string, SeedUser>;

export const SEED_COMPANY = { name: 'Example Works', currency: 'SGD' };

export const SEED_SITES = [
  { name: 'Canal Bridge', lat: 1.3, lng: 103.8, radiusM: 200 },
  { name: 'Head Office', lat: 1.2966, lng: 103.8064, radiusM: 100 },
];

export const SEED_POLICY = {
  claimMaxPerItem: '1000.00',
  minWithdrawal: '10.00',
  medicalAnnualCap: '2000.00',
  supportNote: '',
};

/** The annual leave entitlement of every user, in every year. */
export const SEED_ANNUAL_LEAVE_DAYS = 5;
