import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreens, type Tile } from '@/app/navigation/screens';
import { Card } from '@/components/common/Card';
import { CountBadge, formatBadgeLabel } from '@/components/common/CountBadge';
import { Text } from '@/components/common/Text';
import { Well } from '@/components/common/Well';
import { useHome } from '@/hooks/home';
import { useHasLargeText } from '@/hooks/layout';
import { STACK_GAP } from '@/theme/metrics';

export function TileGrid({ tiles }: { tiles: Tile[] }): ReactElement {
  const screens = useScreens();
  const home = useHome();
  const width = useHasLargeText() ? '50%' : '33.33%';

  return (
    <View style={styles.grid}>
      {tiles.map(({ label, screen, emblem, count }) => {
        const waiting = count?.(home) ?? 0;
        return (
          <View key={screen} style={[styles.cell, { width }]}>
            <Card
              aria-label={formatBadgeLabel(label, waiting)}
              onPress={() => screens.dispatch(CommonActions.navigate(screen))}
              style={styles.tile}
            >
              <Well {...emblem} size={52} />
              <Text variant="tile" centred>
                {label}
              </Text>
              <CountBadge count={waiting} style={styles.badge} />
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -STACK_GAP / 2 },
  cell: { padding: STACK_GAP / 2 },
  tile: { flexGrow: 1, alignItems: 'center', gap: 8, paddingHorizontal: 4, paddingVertical: 14 },
  badge: { position: 'absolute', top: 6, right: 6 },
});
