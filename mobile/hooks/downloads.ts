import type { RouteName } from '@lanyard/core/api';
import { addressOf, type Input } from '@/services/api';
import { refreshEverything } from '@/services/cache';
import { device } from '@/services/device';

/**
 * Saves or shares a route's file. Afterwards every screen reads its data again, which shows that an export
 * was noted, or finds out that the session or the signal has gone.
 */
export function download<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  fileName: string,
): Promise<void> {
  return device()
    .saveDownload(addressOf(name, input), fileName)
    .finally(() => void refreshEverything());
}
