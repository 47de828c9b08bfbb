import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useScreens } from '@/app/navigation/screens';
import { Text } from '@/components/common/Text';
import { MyRequestList } from '@/components/requests/MyRequestList';
import { GUTTER } from '@/theme/metrics';

export function RequestsScreen(): ReactElement {
  const screens = useScreens();
  return (
    <MyRequestList
      isHeaderFixed
      header={
        <Text variant="title" role="heading" aria-level={1} style={styles.title}>
          My requests
        </Text>
      }
      empty={{
        icon: 'documents-outline',
        title: 'No requests yet',
        hint: 'Claims, leave and all else that you send for approval show here.',
        action: { label: 'New claim', icon: 'add', onPress: () => screens.navigate('NewClaim') },
      }}
    />
  );
}

const styles = StyleSheet.create({ title: { marginTop: GUTTER } });
