import type { Refusal } from '@lanyard/core/rules/refusal';
import { CODE_REQUIRED } from '@lanyard/core/rules/sign-in';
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
    let refusal: Refusal | null = null;
    try {
      await work(...args);
    } catch (error) {
      refusal = refusalOf(error);
    }
    isRunning.current = false;
    // The code screen answers that one, and the button is simply there again afterwards.
    setState({ isBusy: false, refusal: refusal?.code === CODE_REQUIRED.code ? null : refusal });
  }
  return { ...state, run };
}
