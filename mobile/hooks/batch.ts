import { MOST_APPROVED_AT_ONCE, TOO_MANY_AT_ONCE, type InboxRow } from '@lanyard/core/api/requests';
import { kindOf } from '@lanyard/core/rules/kinds';
import { sayCount } from '@lanyard/core/rules/wording';
import { useState } from 'react';
import { showToast } from '@/stores/toast';
import { useWrite } from './server';
import { useTask, type Task } from './task';

export interface BatchOutcome {
  approvedCount: number;
  skipped: { row: InboxRow; message: string }[];
}

/** Several requests of the inbox, being chosen to be approved at once. */
export interface Batch {
  /** The rows that can be ticked. What finance decides is paid, and not approved. */
  candidates: InboxRow[];
  isChoosing: boolean;
  size: number;
  start(): void;
  stop(): void;
  has(row: InboxRow): boolean;
  set(rows: InboxRow[], ticked: boolean): void;
  toggle(row: InboxRow): void;
  approve: Task;
  /** Set when some were skipped, until it is dismissed. */
  outcome?: BatchOutcome;
  dismiss(): void;
}

const isAmong = (rows: InboxRow[], row: InboxRow): boolean =>
  rows.some(({ targetId }) => targetId === row.targetId);

export function useBatch(inbox: InboxRow[]): Batch {
  // Each row is kept as it was when ticked, so a refresh cannot slip in a version that was never seen.
  const [chosen, setChosen] = useState<InboxRow[]>();
  const [outcome, setOutcome] = useState<BatchOutcome>();
  const write = useWrite('approveSeveral');
  const seen = chosen ?? [];

  function set(rows: InboxRow[], ticked: boolean): void {
    const next = ticked
      ? [...seen, ...rows.filter((row) => !isAmong(seen, row))]
      : seen.filter((row) => !isAmong(rows, row));
    if (next.length > MOST_APPROVED_AT_ONCE) showToast(TOO_MANY_AT_ONCE);
    setChosen(next.slice(0, MOST_APPROVED_AT_ONCE));
  }

  const approve = useTask(async () => {
    const requests = seen.map(({ targetType, targetId, version }) => ({ targetType, targetId, version }));
    const answer = await write({ body: { requests } });
    const skipped = seen.flatMap((row) =>
      answer.skipped
        .filter(({ targetId }) => targetId === row.targetId)
        .map(({ message }) => ({ row, message })),
    );
    setChosen(undefined);
    if (skipped.length > 0) setOutcome({ approvedCount: answer.approved.length, skipped });
    else showToast(`${sayCount(answer.approved.length, 'request')} approved`);
  });

  return {
    candidates: inbox.filter((row) => kindOf(row).decider === 'manager'),
    isChoosing: chosen !== undefined,
    size: seen.length,
    start: () => setChosen([]),
    stop: () => setChosen(undefined),
    has: (row) => isAmong(seen, row),
    set,
    toggle: (row) => set([row], !isAmong(seen, row)),
    approve,
    outcome,
    dismiss: () => setOutcome(undefined),
  };
}
