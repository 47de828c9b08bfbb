import { refuse, Refused, type Refusal } from '@lanyard/core/rules/refusal';

const UNEXPECTED = refuse('unexpected', 'Something went wrong. Try again');

/** Whatever was thrown, as something fit to show. */
export function refusalOf(error: unknown): Refusal {
  return error instanceof Refused ? error.refusal : UNEXPECTED;
}
