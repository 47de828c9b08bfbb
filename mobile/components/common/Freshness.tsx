import { sayDuration } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Loadable } from '@/hooks/server';
import { useTicking } from '@/hooks/ticking';
import { OFFLINE } from '@/services/api';
import { useIsOnline } from '@/stores/connection';
import { themed, usePalette } from '@/theme';
import { GUTTER, STACK_GAP, TOUCH } from '@/theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

/** The banner over a screen whose data is not fresh: the app is offline, or the last reading failed. */
export function Freshness({ source }: { source: Loadable<unknown> }): ReactElement | null {
  const styles = useStyles();
  const color = usePalette().tones.pending.text;
  const age = source.data !== undefined && <Age loadedAt={source.loadedAt} />;

  if (!useIsOnline()) {
    return (
      <View role="status" style={styles.banner}>
        <Icon name="cloud-offline" size={16} color={color} />
        <Text variant="strong" ink="pending">
          Offline
        </Text>
        {age}
      </View>
    );
  }
  if (!age || !source.refusal || source.refusal.code === OFFLINE.code) return null;
  return (
    <Pressable role="button" onPress={() => source.reload()} style={[styles.banner, styles.button]}>
      <Icon name="refresh" size={16} color={color} />
      <Text variant="strong" ink="pending">
        Could not refresh. Try again
      </Text>
      {age}
    </Pressable>
  );
}

function Age({ loadedAt }: { loadedAt: number }): ReactElement {
  const minutes = useTicking((now) => Math.floor((now - loadedAt) / 60_000));
  return (
    <Text variant="caption" ink="pending">
      {minutes < 1 ? 'Updated just now' : `Updated ${sayDuration(minutes)} ago`}
    </Text>
  );
}

const useStyles = themed(({ tones }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 8,
    marginBottom: STACK_GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    backgroundColor: tones.pending.fill,
  },
  button: { minHeight: TOUCH },
}));
