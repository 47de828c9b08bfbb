import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from '@/components/common/CrashGuard';
import { ICON_FONT } from '@/components/common/Icon';
import { ToastHost } from '@/components/common/ToastHost';
import { useLifecycle } from '@/hooks/lifecycle';
import { queryClient } from '@/services/cache';
import { installDevice, type Device } from '@/services/device';
import { removeConfidentialPhotos } from '@/services/form-photos';
import { restoreSession, useSession } from '@/stores/session';
import { FONT_FILES } from '@/theme/type';
import { Gate } from './Gate';
import { loadDeferredBundle } from './navigation/DeferredScreens';
import { Themed } from './Themed';

/** Builds the app on the device services that an entry point hands in. */
export function createApp(device: Device): ComponentType {
  installDevice(device);
  void restoreSession();
  // Any that are here now were left by a form that was killed.
  void removeConfidentialPhotos();
  device.deleteTransferFiles?.();
  return App;
}

function App(): ReactElement {
  useLifecycle();
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const isReady = useSession(({ phase }) => phase !== 'starting') && (hasFonts || !!fontError);
  useEffect(() => {
    if (!isReady) return;
    hideSplash();
    void loadDeferredBundle();
  }, [isReady]);

  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <Themed>
          <CrashGuard>{isReady && <Gate />}</CrashGuard>
          <ToastHost />
        </Themed>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
