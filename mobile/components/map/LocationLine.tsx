import { sayDistance } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Inline, Split, Stack } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import type { Whereabouts } from '@/hooks/location';
import { device } from '@/services/device';
import type { LocationProblem } from '@/services/location';
import { usePalette } from '@/theme';
import { TOUCH } from '@/theme/metrics';

function helpFor(problem: LocationProblem, purpose: string, settings: string): string {
  return {
    denied: `Lanyard needs your location ${purpose}, and never tracks you. Allow location in ${settings}.`,
    approximate: `Lanyard has only your approximate location, which is not enough ${purpose}. Turn on precise location in ${settings}.`,
    off: `Location is switched off on this device, and Lanyard needs it ${purpose}. Turn it on in ${settings}.`,
    'no-fix': 'Your position could not be found. Move outdoors or near a window, and try again.',
  }[problem];
}

interface Props {
  whereabouts: Whereabouts;
  /** Completes "Lanyard needs your location …". */
  purpose: string;
}

/** The state of the location, which turns into help when there is none. */
export function LocationLine({
  whereabouts: { fix, problem, isLocating, locate },
  purpose,
}: Props): ReactElement {
  const { tones } = usePalette();
  const { openSettings } = device().location;

  if (problem) {
    return (
      <Stack gap={8}>
        <Notice
          tone="pending"
          icon="location"
          message={helpFor(
            problem,
            purpose,
            openSettings ? 'Settings' : 'your browser’s settings for this site',
          )}
        />
        <Split gap={8}>
          {openSettings && problem !== 'no-fix' && (
            <Button look="plain" label="Open settings" onPress={() => openSettings(problem)} />
          )}
          <Button look="plain" label="Find me again" busy={isLocating} onPress={locate} />
        </Split>
      </Stack>
    );
  }

  const accuracy = fix?.accuracyM ? `, to within ${sayDistance(fix.accuracyM)}` : '';
  return (
    <Inline gap={8} style={styles.line}>
      {isLocating ? (
        <ActivityIndicator size={20} aria-label="Locating" />
      ) : (
        <Icon name="location" color={tones.good.text} />
      )}
      <Stack grow>
        <Text ink="muted">{fix ? `Location found${accuracy}` : 'Finding your location…'}</Text>
      </Stack>
      {fix && <IconButton icon="refresh" label="Find me again" onPress={locate} />}
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TOUCH } });
