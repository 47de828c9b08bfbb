import type { ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Text } from '@/components/common/Text';
import { MyRequestList } from '@/components/requests/MyRequestList';

export function RequestsScreen(): ReactElement {
  const screens = useScreens();
  return (
    <MyRequestList
      header={
        <Text variant="title" role="heading" aria-level={1}>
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
