import type { Fix } from '@lanyard/core/rules/geofence';
import { useQuery } from '@tanstack/react-query';
import { device } from '@/services/device';
import type { Located } from '@/services/location';

export type Whereabouts = Partial<Located> & {
  isLocating: boolean;
  /** Takes a fresh fix, which the screen then also shows. */
  locate(): Promise<Located>;
  /** The fix at hand, unless it is too old to say where the device is now. */
  recentFix(): Fix | undefined;
};

const RECENT_MS = 120_000;

/** Where the device is. Read when the screen opens, and again on return from the settings. */
export function useWhereabouts({ enabled = true } = {}): Whereabouts {
  const { data, dataUpdatedAt, isFetching, refetch } = useQuery({
    queryKey: ['whereabouts'],
    queryFn: () => device().location.locate(),
    enabled,
    staleTime: 0,
    gcTime: 0,
  });
  return {
    ...data,
    isLocating: isFetching,
    locate: async () => (await refetch()).data ?? { problem: 'no-fix' },
    recentFix: () => (Date.now() - dataUpdatedAt < RECENT_MS ? data?.fix : undefined),
  };
}
