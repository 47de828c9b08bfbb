import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Surface } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/announcement';
import { hideToast, useToast } from '@/stores/toast';
import { themed } from '@/theme';
import { GUTTER, RADIUS, TOUCH } from '@/theme/metrics';
import { Text } from './Text';

const TIMEOUT_MS = 3000;
const TIMEOUT_WITH_ACTION_MS = 7000;

/**
 * Shows toasts over the title, clear of the back arrow and of the buttons at the foot of a screen.
 * It does not use Paper's Snackbar, which adds the 1.3 MB MaterialCommunityIcons font to every build.
 */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const { message, action } = toast;
  const runAction = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View style={[styles.overlay, { top }]}>
      <Animated.View key={message} role="status" entering={FadeIn.duration(200)} style={styles.frame}>
        <Surface elevation={2} style={styles.toast}>
          <Text style={styles.message}>{message}</Text>
          {action && (
            <Pressable
              role="button"
              onPress={runAction}
              style={({ pressed }) => [styles.action, pressed && styles.pressed]}
            >
              <Text variant="strong" style={styles.actionLabel}>
                {action.label}
              </Text>
            </Pressable>
          )}
        </Surface>
      </Animated.View>
    </View>
  );
}

const useStyles = themed(({ text, page }) => ({
  overlay: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    paddingHorizontal: TOUCH + 4,
    pointerEvents: 'box-none',
  },
  frame: { width: '100%', maxWidth: 440, marginTop: 4 },
  toast: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS, backgroundColor: text },
  message: { flex: 1, paddingHorizontal: GUTTER, paddingVertical: 14, color: page },
  action: { minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: GUTTER },
  pressed: { opacity: 0.6 },
  actionLabel: { color: page },
}));
