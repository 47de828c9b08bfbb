import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Linking, Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useSession } from '@/stores/session';
import { deskUrl, watchInbox } from './desk';

function StandInBar(): ReactElement {
  const [sms, setSms] = useState('');
  const wantsCode = useSession(({ challenge }) => !!challenge);
  useEffect(() => watchInbox(({ channel, text }) => channel === 'sms' && setSms(text)), []);
  return (
    <Pressable role="link" onPress={() => Linking.openURL(deskUrl())} style={styles.bar}>
      <Text numberOfLines={1} style={styles.words}>
        {wantsCode && sms ? `SMS: ${sms}` : 'Development: inbox, position and a sample receipt'}
      </Text>
    </Pressable>
  );
}

/** Puts a line under the app that shows the SMS code and leads to the dev page. */
export function withStandInBar(App: ComponentType): ComponentType {
  return function DevApp() {
    return (
      <View style={styles.window}>
        <App />
        <StandInBar />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  bar: {
    padding: 6,
    paddingBottom: 6 + (initialWindowMetrics?.insets.bottom ?? 0),
    backgroundColor: 'black',
  },
  words: { color: 'white', fontSize: 13, textAlign: 'center' },
});
