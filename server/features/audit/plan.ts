import { enforce, type Refusal } from '@lanyard/core/rules/refusal';
import type { Change } from './log';

/** What one patch would do to one record. A list of them is both a preview and what is then saved. */
export interface Planned<Item> {
  /** Null for a record that is to be added. */
  before: Item | null;
  after: Item;
  /** Empty when the patch changes nothing. */
  changes: Change[];
  /** Each names the field of the patch that caused it. */
  refusals: Refusal[];
}

/** A field that is undefined is left alone. */
export function patched<Item extends object>(item: Item, patch: Partial<Item>): Item {
  return { ...item, ...Object.fromEntries(Object.entries(patch).filter(([, value]) => value !== undefined)) };
}

/** The rows to write. One refusal anywhere refuses them all. */
export function rowsToSave<Item>(plan: readonly Planned<Item>[]): Planned<Item>[] {
  for (const { refusals } of plan) enforce(refusals[0] ?? null);
  return plan.filter(({ changes }) => changes.length > 0);
}
