import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ComponentType } from 'react';

export function launch(createRoot: () => ComponentType): void {
  // A browser's sign-in window returns to this same page, where it only hands its answer to the opener.
  if (maybeCompleteAuthSession().type === 'success') return;
  void preventAutoHideAsync();
  registerRootComponent(createRoot());
}
