import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { useScreens, type Tile } from '@/app/navigation/screens';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Well } from '@/components/common/Well';
import { useHome } from '@/hooks/home';
import { themed } from '@/theme';
import { RADIUS, STACK_GAP } from '@/theme/metrics';
import { FONTS } from '@/theme/type';

const LARGE_TEXT = 1.4;

export function TileGrid({ tiles }: { tiles: Tile[] }): ReactElement {
  const styles = useStyles();
  const screens = useScreens();
  const home = useHome();
  const width = useWindowDimensions().fontScale < LARGE_TEXT ? '33.33%' : '50%';

  return (
    <View style={styles.grid}>
      {tiles.map(({ label, screen, emblem, count }) => {
        const waiting = count?.(home) ?? 0;
        return (
          <View key={screen} style={[styles.cell, { width }]}>
            <Card
              aria-label={waiting ? `${label}, ${waiting} waiting` : label}
              onPress={() => screens.dispatch(CommonActions.navigate(screen))}
              style={styles.tile}
            >
              <Well {...emblem} size={52} />
              <Text variant="tile" centred>
                {label}
              </Text>
              {waiting > 0 && (
                <Badge size={22} style={styles.badge}>
                  {waiting}
                </Badge>
              )}
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themed(({ accent, onAccent }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -STACK_GAP / 2 },
  cell: { padding: STACK_GAP / 2 },
  tile: { flexGrow: 1, alignItems: 'center', gap: 8, paddingHorizontal: 4, paddingVertical: 14 },
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    borderRadius: RADIUS,
    backgroundColor: accent,
    color: onAccent,
    fontFamily: FONTS.bold,
  },
}));
