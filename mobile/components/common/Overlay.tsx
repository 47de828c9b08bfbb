import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/theme/metrics';

const IsVisibleContext = createContext(true);

/**
 * Hides every overlay in `children` while `isVisible` is false. A native modal has its own window, so it
 * would otherwise stay above the lock screen, or above a screen that a deep link has opened.
 */
export function OverlayScope({
  isVisible,
  children,
}: {
  isVisible: boolean;
  children: ReactNode;
}): ReactElement {
  const isParentVisible = use(IsVisibleContext);
  return <IsVisibleContext value={isParentVisible && isVisible}>{children}</IsVisibleContext>;
}

interface Props {
  label: string;
  onClose: () => void;
  fullScreen?: boolean;
  children: ReactNode;
}

/** Covers the screen while it is mounted, and holds the focus. Back, Escape or a tap outside closes it. */
export function Overlay({ label, onClose, fullScreen, children }: Props): ReactElement | null {
  const fadeMs = useReducedMotion() ? 1 : 120;
  if (!use(IsVisibleContext)) return null;

  return (
    <Modal
      isVisible
      aria-label={label}
      animationIn="fadeIn"
      animationInTiming={fadeMs}
      backdropTransitionInTiming={fadeMs}
      backdropOpacity={0.6}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      style={styles.modal}
    >
      {fullScreen ? children : <CentredContent>{children}</CentredContent>}
    </Modal>
  );
}

/**
 * Centres `children` in the safe area above the keyboard. The modal's `avoidKeyboard` is not used, because
 * on Android it relies on a window resize that does not happen in edge-to-edge mode.
 */
function CentredContent({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <View style={[styles.fill, styles.centred, { marginTop: top, marginBottom: bottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1, pointerEvents: 'box-none' },
  centred: { padding: GUTTER, alignItems: 'center', justifyContent: 'center' },
});
