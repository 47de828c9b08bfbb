import { test as base } from 'vitest';
import { startCompany, type CompanyOptions, type TestCompany } from './company';

interface Fixtures {
  options: CompanyOptions;
  company: TestCompany;
  team: Awaited<ReturnType<TestCompany['hireTeam']>>;
}

/** Gives each test a company of its own, on Monday 1 February 2027 at 09:00 in Singapore. */
export const test = base.extend<Fixtures>({
  options: {},
  company: async ({ options }, provide) => {
    const company = await startCompany({ now: '2027-02-01T09:00:00+08:00', ...options });
    await provide(company);
    await company.close();
  },
  team: async ({ company }, provide) => provide(await company.hireTeam()),
});
