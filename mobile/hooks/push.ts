import { useEffect } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { refreshEverything } from '@/services/cache';
import { device } from '@/services/device';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { useHome } from './home';

export function usePushMessages(): void {
  const { id, email } = useHome().user;
  const isActive = useSession(({ phase }) => phase === 'active');
  const screens = useScreens();

  useEffect(() => {
    const { push } = device();
    if (!push || !isActive) return;
    // Without push, lists still refresh whenever the app comes forward.
    push.register({ id, email }).catch(() => undefined);
    return push.onMessage(({ title, target }) => {
      showToast(title, target && { label: 'Open', onPress: () => screens.navigate('Request', target) });
      void refreshEverything();
    });
  }, [id, email, isActive, screens]);
}
