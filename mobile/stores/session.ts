import type { Challenge } from '@lanyard/core/api/auth';
import { isIdleTooLong } from '@lanyard/core/rules/sign-in';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { HEARTBEAT_MS } from '@/constants/timing';
import { closeCache, eraseCache, openCache } from '@/services/cache';
import { device } from '@/services/device';
import { closeDrafts, openDrafts } from './drafts';

interface SessionState {
  /** `locked` is signed in, with the code screen covering the app. */
  phase: 'starting' | 'signed-out' | 'active' | 'locked';
  userId: string | null;
  token: string | null;
  /** Goes up whenever the token changes. */
  epoch: number;
  /** The code that is being waited for, with the time by this phone's clock at which it may be resent. */
  challenge: (Challenge & { resendDeadline: number }) | null;
  /** Why the sign-in screen is showing. */
  notice: string | null;
}

export const useSession = create<SessionState>(() => ({
  phase: 'starting',
  userId: null,
  token: null,
  epoch: 0,
  challenge: null,
  notice: null,
}));

/** Who is signed in here, and when the app was last in front of them. It holds no secret. */
interface Presence {
  userId: string;
  lastSeenAt: number;
}

const PRESENCE_KEY = 'presence';
let lastSeenAt = 0;

function storePresence(userId: string, at: number): Promise<void> {
  lastSeenAt = at;
  return AsyncStorage.setItem(PRESENCE_KEY, JSON.stringify({ userId, lastSeenAt } satisfies Presence));
}

function wasAwayTooLong(): boolean {
  const clockWentBack = Date.now() < lastSeenAt - HEARTBEAT_MS;
  return clockWentBack || isIdleTooLong(lastSeenAt, Date.now());
}

function enter(phase: SessionState['phase'], state: Partial<SessionState>): void {
  useSession.setState(({ epoch }) => ({
    ...useSession.getInitialState(),
    ...state,
    phase,
    epoch: epoch + 1,
  }));
}

export async function restoreSession(): Promise<void> {
  enter('starting', {});
  closeCache();
  const { vault } = device();
  const [stored, token] = await Promise.all([
    AsyncStorage.getItem(PRESENCE_KEY),
    vault.read().catch(() => null),
  ]);
  // A token alone is one that the iOS keychain kept through an uninstall.
  if (!stored || !(token || vault.usesCookie)) return endSession();

  const presence = JSON.parse(stored) as Presence;
  lastSeenAt = presence.lastSeenAt;
  await Promise.all([openCache(presence.userId), openDrafts(presence.userId)]);
  enter(wasAwayTooLong() ? 'locked' : 'active', { userId: presence.userId, token });
}

export function awaitCode(challenge: Challenge | null): void {
  const resendDeadline = Date.now() + (challenge?.resendInSeconds ?? 0) * 1000;
  useSession.setState({ challenge: challenge && { ...challenge, resendDeadline }, notice: null });
}

export async function beginSession(userId: string, token: string | null): Promise<void> {
  await device().vault.write(token);
  await storePresence(userId, Date.now());
  if (userId !== useSession.getState().userId) {
    closeDrafts();
    closeCache();
    await Promise.all([openCache(userId), openDrafts(userId)]);
  }
  enter('active', { userId, token });
}

/** Called while the app is in front, and as it comes and goes. Locks it if it has been away too long. */
export function notePresence(): void {
  const { phase, userId } = useSession.getState();
  if (phase !== 'active' || !userId) return;
  if (wasAwayTooLong()) lockSession();
  else void storePresence(userId, Date.now());
}

export function lockSession(): void {
  const { phase, userId } = useSession.getState();
  if (phase !== 'active' || !userId) return;
  useSession.setState({ phase: 'locked' });
  void storePresence(userId, 0);
}

/** Forgets the token and the cached lists. That person's drafts stay stored, for their return. */
export async function endSession(notice: string | null = null): Promise<void> {
  closeDrafts();
  const erasing = eraseCache();
  enter('signed-out', { notice });
  await Promise.all([erasing, device().vault.write(null), AsyncStorage.removeItem(PRESENCE_KEY)]);
}
