import type { Point } from '@lanyard/core/rules/geofence';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';
import { usePalette } from '@/theme';
import { tint } from '@/theme/palette';
import { DrawnMap, frameOf, MAP_HEIGHT, type MapProps } from './DrawnMap';

const METRES_A_DEGREE = 111_195;

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function NativeMap({ pin, site }: MapProps): ReactElement {
  const { accent, hues, scheme } = usePalette();
  const { centre, reachM } = frameOf({ pin, site });
  const degrees = Math.min(90, (2 * reachM) / METRES_A_DEGREE);
  return (
    <MapView
      liteMode
      pointerEvents="none"
      userInterfaceStyle={scheme}
      region={{ ...toLatLng(centre), latitudeDelta: degrees, longitudeDelta: degrees }}
      style={{ height: MAP_HEIGHT }}
    >
      {site && (
        <Circle
          center={toLatLng(site)}
          radius={site.radiusM}
          strokeColor={hues.green}
          fillColor={tint(hues.green)}
        />
      )}
      <Marker coordinate={toLatLng(pin ?? centre)} pinColor={accent} />
    </MapView>
  );
}

// Android's map crashes on mount unless a Google key was built in.
export const PinMap =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey ? NativeMap : DrawnMap;
