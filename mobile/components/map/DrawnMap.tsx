import { metresBetween, type Fix, type Geofence, type Point } from '@lanyard/core/rules/geofence';
import { sayDistance } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '@/components/common/Text';
import { themed, usePalette } from '@/theme';
import { tint } from '@/theme/palette';

/** A position with its accuracy, a site with its geofence, or both. */
export interface MapProps {
  pin?: Fix | null;
  site?: Geofence | null;
}

export const MAP_HEIGHT = 168;
const SQUARE = 28;
const LINES = Array.from({ length: 41 }, (_, index) => (index - 20) * SQUARE);
const GRID = LINES.map((at) => `M${at} -100V100M-600 ${at}H600`).join('');
const PIN = 'M0 0C-4-8-10-12-10-20a10 10 0 0 1 20 0C10-12 4-8 0 0Z';

/** The middle of what is shown, and how many metres around it have to fit. */
export function frameOf({ pin, site }: MapProps): { centre: Point; reachM: number } {
  const [a = { lat: 0, lng: 0 }, b = a] = [pin, site].filter((point) => !!point);
  const widest = Math.max(pin?.accuracyM ?? 0, site?.radiusM ?? 0, 40);
  return {
    centre: { lat: (a.lat + b.lat) / 2, lng: (a.lng + b.lng) / 2 },
    reachM: (metresBetween(a, b) / 2 + widest) * 1.5,
  };
}

/** The pin and the geofence to scale on a grid, for where there are no map tiles. North is up. */
export function DrawnMap({ pin, site }: MapProps): ReactElement {
  const { accent, border, hues, page } = usePalette();
  const styles = useStyles();
  const { centre, reachM } = frameOf({ pin, site });
  const scale = MAP_HEIGHT / 2 / reachM;
  const moveTo = ({ lat, lng }: Point): string => {
    const east = Math.sign(lng - centre.lng) * metresBetween(centre, { ...centre, lng });
    const north = Math.sign(lat - centre.lat) * metresBetween(centre, { ...centre, lat });
    return `translate(${east * scale} ${-north * scale})`;
  };

  return (
    <View style={styles.map}>
      <Svg
        width="100%"
        height={MAP_HEIGHT}
        viewBox={`-560 ${-MAP_HEIGHT / 2} 1120 ${MAP_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Path d={GRID} stroke={border} />
        {site && (
          <G transform={moveTo(site)}>
            <Circle
              r={site.radiusM * scale}
              fill={tint(hues.green)}
              stroke={hues.green}
              strokeDasharray="5 4"
            />
            <Circle r={4} fill={hues.green} />
          </G>
        )}
        {pin && (
          <G transform={moveTo(pin)}>
            <Circle
              r={(pin.accuracyM ?? 0) * scale}
              fill={tint(accent)}
              stroke={accent}
              strokeOpacity={0.4}
            />
            <Path d={PIN} fill={accent} />
            <Circle cy={-20} r={4} fill={page} />
          </G>
        )}
      </Svg>
      <Text
        variant="caption"
        ink="muted"
        style={styles.scale}
      >{`One square is ${sayDistance(SQUARE / scale)}`}</Text>
    </View>
  );
}

const useStyles = themed(({ field }) => ({
  map: { backgroundColor: field },
  scale: { position: 'absolute', left: 0, bottom: 0, paddingHorizontal: 6, backgroundColor: field },
}));
