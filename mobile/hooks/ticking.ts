import { useSyncExternalStore } from 'react';

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/**
 * A value worked out from the time, which renders again only when it changes. It reads the clock and
 * does not count ticks, since timers stop while the app is in the background.
 */
export function useTicking<Value extends string | number | boolean>(read: (nowMs: number) => Value): Value {
  return useSyncExternalStore(everySecond, () => read(Date.now()));
}
