import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH } from '@/theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function TopBar({ title, onBack }: { title: string; onBack: () => void }): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-back" label="Back" onPress={onBack} />
      <Text variant="bar" role="heading" aria-level={1} centred numberOfLines={2} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4 },
  title: { flex: 1, marginRight: TOUCH },
});
