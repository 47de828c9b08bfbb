import type { Refusal } from '@lanyard/core/rules/refusal';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Page } from '@/components/common/Page';
import { SafeScreen } from '@/components/common/SafeScreen';
import { TopBar } from '@/components/common/TopBar';
import { OFFLINE } from '@/services/api';
import type { FeatureScreenName, ScreenProps } from './screens';

interface BundleState {
  bundle?: typeof import('./deferred-bundle');
  refusal: Refusal | null;
}

const useDeferredBundle = create<BundleState>(() => ({ refusal: null }));

/**
 * Loads every screen other than sign-in and the tabs. `App` calls it after the first render, so that
 * start-up does not wait for those screens and a browser has them before it goes offline.
 */
export function loadDeferredBundle(): Promise<void> {
  return import('./deferred-bundle').then(
    (bundle) => useDeferredBundle.setState({ bundle, refusal: null }),
    () => useDeferredBundle.setState({ refusal: OFFLINE }),
  );
}

export function DeferredFeatureScreen(props: ScreenProps<FeatureScreenName>): ReactElement {
  const { bundle } = useDeferredBundle();
  return bundle ? <bundle.FeatureScreen {...props} /> : <BundleFallback />;
}

export function DeferredLockedDraftScreen({ onClose }: { onClose: () => void }): ReactElement {
  const { bundle } = useDeferredBundle();
  if (bundle) return <bundle.LockedDraftScreen onClose={onClose} />;
  return (
    <SafeScreen>
      <TopBar title="New claim" onBack={onClose} />
      <BundleFallback />
    </SafeScreen>
  );
}

/** A skeleton while the bundle downloads, or the error with a retry button. */
function BundleFallback(): ReactElement {
  const { refusal } = useDeferredBundle();
  return <Page source={{ data: undefined, refusal, loadedAt: 0, reload: loadDeferredBundle }} />;
}
