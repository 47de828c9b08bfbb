import type { Home } from '@lanyard/core/api/home';
import { dayOf, type Day, type Instant } from '@lanyard/core/rules/calendar';
import type { Money } from '@lanyard/core/rules/money';
import { sayMoney } from '@lanyard/core/rules/wording';
import { createContext, use } from 'react';
import type { Loadable } from './server';
import { useTicking } from './ticking';

export type LoadedHome = Loadable<Home> & { data: Home };

/** Every signed-in screen is drawn inside this, so each knows the user, the company and its limits. */
export const HomeContext = createContext<LoadedHome | null>(null);

export function useLoadedHome(): LoadedHome {
  const home = use(HomeContext);
  if (!home) throw new Error('A signed-in screen was drawn before Home had loaded');
  return home;
}

export function useHome(): Home {
  return useLoadedHome().data;
}

/** A part of the server's date and time in the company's zone, kept up to date. */
export function useCompanyTime(part: (now: Instant) => string): string {
  const { data, loadedAt } = useLoadedHome();
  const wallClockMs = Date.parse(`${data.now.slice(0, 19)}Z`);
  return useTicking((nowMs) => part(new Date(wallClockMs + Math.max(0, nowMs - loadedAt)).toISOString()));
}

export function useToday(): Day {
  return useCompanyTime(dayOf);
}

/** Writes an amount with the company's currency. */
export function useSayMoney(): (amount: Money) => string {
  const { currency } = useHome().company;
  return (amount) => sayMoney(amount, currency);
}
