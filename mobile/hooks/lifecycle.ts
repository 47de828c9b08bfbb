import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { HEARTBEAT_MS, RECONNECT_MS } from '@/constants/timing';
import { probeBackend } from '@/services/api';
import { queryClient, refreshEverything } from '@/services/cache';
import { watchDeepLinks } from '@/services/deep-links';
import { device } from '@/services/device';
import { syncDrafts } from '@/services/draft-sync';
import { finishSignOut } from '@/services/sign-out';
import { useConnection, useIsOnline } from '@/stores/connection';
import { notePresence, useSession } from '@/stores/session';
import { useAnnouncement } from './announcement';

function whileInFront(everyMs: number, work: () => void): () => void {
  const timer = setInterval(() => AppState.currentState !== 'background' && work(), everyMs);
  return () => clearInterval(timer);
}

/** Reading Home keeps the session in use, and keeps its counts and its clock true. */
function heartbeat(): void {
  notePresence();
  if (useSession.getState().phase !== 'active') return;
  void queryClient.invalidateQueries({ queryKey: ['getHome'] });
  void syncDrafts();
}

function watchDevice(): () => void {
  const stopHeartbeat = whileInFront(HEARTBEAT_MS, heartbeat);
  const stopRefreshing = useConnection.subscribe(({ isOnline }) => isOnline && void refreshEverything());
  const network = device().onNetworkChange(probeBackend);
  const appState = AppState.addEventListener('change', (state) => {
    notePresence();
    focusManager.setFocused(state === 'active');
  });
  return () => {
    stopHeartbeat();
    stopRefreshing();
    network.remove();
    appState.remove();
  };
}

/** What the app does by itself: it locks, stays in touch, and catches up when the signal returns. */
export function useLifecycle(): void {
  const isOnline = useIsOnline();
  const phase = useSession((session) => session.phase);

  useEffect(() => watchDevice(), []);
  useEffect(() => watchDeepLinks(), []);
  useAnnouncement(isOnline ? undefined : 'You are offline');
  useEffect(() => {
    notePresence();
    if (!isOnline) return whileInFront(RECONNECT_MS, probeBackend);
    if (phase !== 'starting') void Promise.all([syncDrafts(), finishSignOut()]);
  }, [isOnline, phase]);
}
