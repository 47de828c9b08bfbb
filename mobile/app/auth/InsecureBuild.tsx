import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';

/** Shown in place of the app by a build whose backend address is missing or not encrypted. */
export function InsecureBuild(): ReactElement {
  useEffect(() => hideSplash(), []);
  return (
    <View style={styles.page}>
      <EmptyState
        icon="lock-open-outline"
        title="Lanyard cannot start"
        hint="This copy was built without a secure (https) server address. Ask IT support for a new one."
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });
