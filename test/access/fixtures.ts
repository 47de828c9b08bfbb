import { test as base } from 'vitest';
import type { Caller } from './callers';
import { startScenario, TODAY, type Scenario } from './scenario';

interface Fixtures {
  scenario: Scenario;
  /** A team has one manager at a time, so `actingManager` gets a second scenario in which their term has begun. */
  getScenario: (caller: Caller) => Scenario;
}

export const test = base.extend<Fixtures>({
  scenario: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires the destructuring pattern.
    async ({}, provide) => {
      const scenario = await startScenario();
      await provide(scenario);
      await scenario.close();
    },
    { scope: 'file' },
  ],
  getScenario: [
    async ({ scenario }, provide) => {
      const actingScenario = await startScenario(TODAY);
      await provide((caller) => (caller === 'actingManager' ? actingScenario : scenario));
      await actingScenario.close();
    },
    { scope: 'file' },
  ],
});
