import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/announcement';
import { hideToast, useToast } from '@/stores/toast';
import { TOUCH } from '@/theme/metrics';
import { TYPE } from '@/theme/type';

/** Shows toasts over the title, clear of the back arrow and of the buttons at the foot of a screen. */
export function ToastHost(): ReactElement | null {
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  if (!toast) return null;

  return (
    <Snackbar
      key={toast.message}
      visible
      duration={toast.action ? 7000 : 3000}
      onDismiss={hideToast}
      action={toast.action && { ...toast.action, labelStyle: TYPE.strong }}
      wrapperStyle={[styles.wrapper, { top }]}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', alignItems: 'center', paddingHorizontal: TOUCH + 4 },
  toast: { width: '100%', maxWidth: 440, margin: 4 },
});
