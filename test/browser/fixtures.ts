import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { startCompany, type CompanyOptions, type TestCompany } from '../server/company';
import { phoneOn, type Phone } from './phone';

export const BROWSER_BUILD = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

/** The browser's own note of each refused call, and react-native-modal's call to Android's Back. */
const NOT_OURS = /^(Failed to load resource|BackHandler is not supported on web)/;

interface Fixtures {
  options: CompanyOptions;
  company: TestCompany;
  team: Awaited<ReturnType<TestCompany['hireTeam']>>;
  /** A browser of its own at `path`, signed in as the person, or signed out for null. */
  phoneOf: (person: { id: string } | null, path?: string) => Promise<Phone>;
}

/**
 * The production browser build against the real server, on Monday 1 February 2027 at 09:00 in Singapore.
 * An error in the browser's console fails the test.
 */
export const test = base.extend<Fixtures>({
  options: [{}, { option: true }],
  company: async ({ options }, provide) => {
    const company = await startCompany({
      now: '2027-02-01T09:00:00+08:00',
      browserBuildFolder: BROWSER_BUILD,
      ...options,
    });
    await provide(company);
    await company.close();
  },
  team: async ({ company }, provide) => provide(await company.hireTeam()),

  phoneOf: async ({ browser, company }, provide) => {
    const contexts = [];
    const errors: string[] = [];
    await provide(async (person, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(String(error.stack)));
      page.on('console', (line) => {
        if (line.type() === 'error' && !NOT_OURS.test(line.text())) errors.push(line.text());
      });
      const phone = phoneOn(page, company);
      if (person) await phone.resume(person);
      await phone.open(path);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
