import { sayCount } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreens } from '@/app/navigation/screens';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { useHome, useSayMoney } from '@/hooks/home';
import { useIsCramped } from '@/hooks/layout';
import { STACK_GAP } from '@/theme/metrics';

export function Headlines(): ReactElement {
  const { walletAvailable, annualLeaveLeft, mineWaiting } = useHome();
  const sayMoney = useSayMoney();
  const screens = useScreens();
  const isCramped = useIsCramped();
  const figures = [
    { label: 'Wallet', value: sayMoney(walletAvailable), open: () => screens.navigate('Wallet') },
    {
      label: isCramped ? 'Leave' : 'Annual leave',
      value: sayCount(annualLeaveLeft, 'day'),
      open: () => screens.navigate('Leave'),
    },
    {
      label: 'Pending',
      value: String(mineWaiting),
      open: () => screens.navigate('Tabs', { screen: 'Requests' }),
    },
  ];
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value, open }) => (
        <Card
          key={label}
          aria-label={`${label}: ${value}`}
          onPress={open}
          style={[styles.figure, isCramped && styles.narrow]}
        >
          <Figure label={label} value={value} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: STACK_GAP },
  figure: { flexGrow: 1, maxWidth: '100%', padding: 12 },
  narrow: { paddingHorizontal: 8 },
});
