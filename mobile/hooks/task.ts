import type { Refusal } from '@lanyard/core/rules/refusal';
import { CODE_REQUIRED } from '@lanyard/core/rules/sign-in';
import { useEffect, useRef, useState } from 'react';
import { isOutcomeUnknown } from '@/services/api';
import { useSession } from '@/stores/session';
import { hideToast, showToast } from '@/stores/toast';
import { refusalOf } from '@/utils/refusals';

/** Work that a tap starts. It runs once at a time, and keeps what went wrong for the screen to show. */
export interface Task<Args extends unknown[] = []> {
  run(...args: Args): Promise<void>;
  isBusy: boolean;
  refusal: Refusal | null;
}

/** Reports the failure of a task whose screen or dialog was closed while it ran. */
function showFailureToast(refusal: Refusal): void {
  if (useSession.getState().phase === 'signed-out') return;
  // A reopened form has a new idempotency key, so a retry is no longer safe.
  const message = isOutcomeUnknown(refusal)
    ? 'No answer came. Check whether that went through before you try again'
    : `Not completed. ${refusal.message}`;
  showToast(message, { label: 'OK', onPress: hideToast });
}

export function useTask<Args extends unknown[] = []>(work: (...args: Args) => unknown): Task<Args> {
  const [state, setState] = useState<Omit<Task, 'run'>>({ isBusy: false, refusal: null });
  // A second tap can come before the render that shows the first.
  const isRunning = useRef(false);
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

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
    if (refusal && !isMounted.current) showFailureToast(refusal);
    // The code screen answers that one, and the button is simply there again afterwards.
    setState({ isBusy: false, refusal: refusal?.code === CODE_REQUIRED.code ? null : refusal });
  }
  return { ...state, run };
}
