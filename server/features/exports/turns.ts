import { refuse, Refused } from '@lanyard/core/rules/refusal';

// An export keeps one of the pool's ten connections for as long as its reader takes, so each server process
// lets only a few run. The others wait in line, holding nothing.

export const MOST_AT_ONCE = 2;
/** Well inside the time that the app waits for an answer. */
export const LONGEST_WAIT_MS = 10_000;

const BUSY = refuse('too_many', 'Other exports are running. Try again in a minute');

let running = 0;
const line = new Set<() => void>();

/** Every turn that is given must be ended with `endTurn`. */
export async function awaitTurn(): Promise<void> {
  if (running < MOST_AT_ONCE) return void running++;

  return new Promise((resolve, reject) => {
    const giveUp = setTimeout(() => {
      line.delete(admit);
      reject(new Refused(BUSY));
    }, LONGEST_WAIT_MS);
    function admit(): void {
      line.delete(admit);
      clearTimeout(giveUp);
      resolve();
    }
    line.add(admit);
  });
}

export function endTurn(): void {
  const [admitNext] = line;
  if (admitNext) admitNext();
  else running--;
}
