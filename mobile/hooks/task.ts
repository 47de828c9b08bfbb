import type { Refusal } from '@lanyard/core/rules/refusal';
import { useRef, useState } from 'react';
import { refusalOf } from '@/utils/refusals';

/** Work that a tap starts. It runs once at a time, and keeps what went wrong for the screen to show. */
export interface Task<Args extends unknown[] = []> {
  run(...args: Args): Promise<void>;
  isBusy: boolean;
  refusal: Refusal | null;
}

export function useTask<Args extends unknown[] = []>(work: (...args: Args) => unknown): Task<Args> {
  const [state, setState] = useState<Omit<Task, 'run'>>({ isBusy: false, refusal: null });
  // A second tap can come before the render that shows the first.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, refusal: null });
    let refusal = null;
    try {
      await work(...args);
    } catch (error) {
      refusal = refusalOf(error);
    }
    isRunning.current = false;
    setState({ isBusy: false, refusal });
  }
  return { ...state, run };
}
