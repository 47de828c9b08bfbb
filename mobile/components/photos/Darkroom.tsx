import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common/IconButton';
import { Inline } from '@/components/common/Layout';
import { Overlay } from '@/components/common/Overlay';
import { Text } from '@/components/common/Text';
import { TOUCH } from '@/theme/metrics';
import { DARKROOM } from '@/theme/palette';

interface Props {
  title: string;
  onClose: () => void;
  controls: ReactNode;
  children: ReactNode;
}

/** A black screen around one picture, live or stored. */
export function Darkroom({ title, onClose, controls, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} fullScreen>
      <StatusBar style="light" />
      <GestureHandlerRootView style={[styles.room, { paddingTop: top, paddingBottom: bottom }]}>
        <Inline gap={0}>
          <IconButton icon="close" label="Close" color={DARKROOM.text} onPress={onClose} />
          <Text variant="card" centred style={styles.title}>
            {title}
          </Text>
        </Inline>
        <View style={styles.picture}>{children}</View>
        <Inline gap={24} style={styles.controls}>
          {controls}
        </Inline>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: DARKROOM.page },
  title: { flex: 1, marginRight: TOUCH, color: DARKROOM.text },
  picture: { flex: 1, overflow: 'hidden' },
  controls: { justifyContent: 'center', padding: 12 },
});
