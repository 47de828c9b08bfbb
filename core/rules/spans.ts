import type { Span } from '../api/requests';

/** Where a span lies on a line that just holds them all, in per cent of its length. */
export function placeAmong(all: readonly Span[], span: Span): { from: number; length: number } {
  const first = Math.min(...all.map(({ startAt }) => Date.parse(startAt)));
  const last = Math.max(...all.map(({ endAt }) => Date.parse(endAt)));
  const at = (instant: string): number => (100 * (Date.parse(instant) - first)) / (last - first);
  return { from: at(span.startAt), length: at(span.endAt) - at(span.startAt) };
}
