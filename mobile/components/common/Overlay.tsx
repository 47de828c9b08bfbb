import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSession } from '@/stores/session';

interface Props {
  label: string;
  onClose: () => void;
  fullScreen?: boolean;
  children: ReactNode;
}

/** Covers the screen while it is mounted, and holds the focus. Back, Escape or a tap outside closes it. */
export function Overlay({ label, onClose, fullScreen, children }: Props): ReactElement | null {
  const fadeMs = useReducedMotion() ? 1 : 120;
  // A modal is drawn above everything, so one that belongs to the covered app has to step aside for the lock.
  const phase = useSession((session) => session.phase);
  const [openedIn] = useState(phase);
  if (phase !== openedIn) return null;

  return (
    <Modal
      isVisible
      avoidKeyboard
      aria-label={label}
      animationIn="fadeIn"
      animationInTiming={fadeMs}
      backdropTransitionInTiming={fadeMs}
      backdropOpacity={0.6}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={fullScreen ? styles.full : styles.centred}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  full: { margin: 0 },
  centred: { marginHorizontal: 16, marginVertical: 48, alignItems: 'center' },
});
