import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme';

/** Fills the window, clear of the status bar, the home bar and the keyboard. */
export function SafeScreen({
  aboveTabs,
  children,
}: {
  aboveTabs?: boolean;
  children: ReactNode;
}): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: aboveTabs ? 0 : bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.paddingBottom}
      style={[styles.fill, { backgroundColor: usePalette().page }]}
    >
      <View role="main" style={[styles.fill, insets]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
