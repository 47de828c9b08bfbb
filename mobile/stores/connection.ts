import { create } from 'zustand';

/** Whether our backend answered the last call. Nothing else decides it. */
export const useConnection = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnection(({ isOnline }) => isOnline);
}

export function setOnline(isOnline: boolean): void {
  if (isOnline !== useConnection.getState().isOnline) useConnection.setState({ isOnline });
}
