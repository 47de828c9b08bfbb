import { CODE_LIFE_MS } from '@lanyard/core/rules/sign-in';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { device } from '@/services/device';
import type { OpenSheet } from '@/services/work-account';
import { awaitCode, beginSession, endSession, useSession } from '@/stores/session';
import { refusalOf } from '@/utils/refusals';
import { useTask, type Task } from './task';

async function prepareAttempt(): Promise<{ attemptId: string; companyName: string; openSheet: OpenSheet }> {
  const attempt = await api('startAttempt', {});
  return { ...attempt, openSheet: await device().workAccount.prepare(attempt) };
}

export function useSignIn(): Task & { companyName?: string } {
  const { data: ready, refetch } = useQuery({
    queryKey: ['attempt'],
    queryFn: prepareAttempt,
    gcTime: 0,
    refetchInterval: CODE_LIFE_MS,
  });
  const task = useTask(async () => {
    const { attemptId, openSheet } = ready ?? (await prepareAttempt());
    const idToken = await openSheet();
    if (!idToken) return;
    // An attempt works once, so another is made ready in case this one is refused.
    void refetch();
    awaitCode(await api('proveWorkAccount', { body: { attemptId, idToken } }));
  });
  return { ...task, companyName: ready?.companyName };
}

/** A lockout returns to Sign-in. So does a sign-in that has run out, unless there is a session to confirm. */
async function leaveIfOver(error: unknown): Promise<void> {
  const { code, message } = refusalOf(error);
  if (code === 'challenge_ended' && useSession.getState().phase === 'locked') return awaitCode(null);
  if (code === 'challenge_ended' || code === 'locked') return endSession(message);
  throw error;
}

export async function confirmCode(challengeId: string, code: string): Promise<void> {
  await api('confirmCode', { body: { challengeId, code, cookie: device().vault.usesCookie } }).then(
    ({ user, token }) => beginSession(user.id, token),
    leaveIfOver,
  );
}

/** Sends the code again or, for a locked session that has none yet, for the first time. */
export async function requestCode(): Promise<void> {
  const challengeId = useSession.getState().challenge?.challengeId;
  await (challengeId ? api('resendCode', { body: { challengeId } }) : api('recheck', {})).then(
    awaitCode,
    leaveIfOver,
  );
}
