import type { Point } from '@lanyard/core/rules/geofence';
import { sayDegrees } from '@lanyard/core/rules/position';
import { sayDistance } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Stack } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { device } from '@/services/device';
import { showToast } from '@/stores/toast';
import { RADIUS } from '@/theme/metrics';
import type { MapProps } from './DrawnMap';

function openInMaps({ lat, lng }: Point): void {
  const link = Platform.OS === 'ios' ? `maps://?ll=${lat},${lng}&q=Position` : `geo:0,0?q=${lat},${lng}`;
  Linking.openURL(link).catch(() => showToast('This phone has no maps app'));
}

/** The map that the entry point handed in, with the position in words. */
export function Place({ pin, site }: MapProps): ReactElement | null {
  const { Map } = device();
  const point = pin ?? site;
  if (!point) return null;

  const accuracy = pin?.accuracyM ? `, to within ${sayDistance(pin.accuracyM)}` : '';
  return (
    <Stack gap={6}>
      <View accessible role="img" aria-label="Map" style={styles.map}>
        <Map pin={pin} site={site} />
      </View>
      <Text
        variant="caption"
        ink="muted"
        selectable
      >{`${sayDegrees(point.lat)}, ${sayDegrees(point.lng)}${accuracy}`}</Text>
      {Platform.OS !== 'web' && (
        <Button look="link" icon="map-outline" label="Open in Maps" onPress={() => openInMaps(point)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ map: { borderRadius: RADIUS, overflow: 'hidden' } });
