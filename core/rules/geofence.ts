import { refuse, type Refusal } from './refusal';
import { sayDistance } from './wording';

export interface Point {
  lat: number;
  lng: number;
}

export interface Fix extends Point {
  accuracyM?: number | null;
  mocked?: boolean;
}

export interface Geofence extends Point {
  radiusM: number;
}

export const WORST_ACCURACY_M = 100;
export const RADIUS_M = { least: 50, most: 2000 };

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Great-circle distance, by the haversine. */
export function metresBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export type Measured<Site> = Site & { distanceM: number; inRange: boolean };

export function measure<Site extends Geofence>(site: Site, from: Point): Measured<Site> {
  const distanceM = metresBetween(from, site);
  return { ...site, distanceM, inRange: distanceM <= site.radiusM };
}

export function nearestFirst<Site extends Geofence>(sites: readonly Site[], from: Point): Measured<Site>[] {
  return sites.map((site) => measure(site, from)).sort((a, b) => a.distanceM - b.distanceM);
}

/** The nearest site that holds the point or, when none does, the nearest of all. */
export function likeliestSite<Site extends Geofence>(
  sites: readonly Site[],
  from: Point,
): Measured<Site> | undefined {
  const measured = nearestFirst(sites, from);
  return measured.find(({ inRange }) => inRange) ?? measured[0];
}

/** To the nearest metre, but outside the fence never the limit itself. */
export function sayDistanceTo({ distanceM, inRange, radiusM }: Measured<Geofence>): string {
  return sayDistance(inRange ? distanceM : Math.max(distanceM, radiusM + 1));
}

export function checkGeofence(fix: Fix, site: Geofence): Refusal | null {
  const help = 'Turn on precise location, move into the open and try again';
  if (typeof fix.accuracyM !== 'number') {
    return refuse('poor_accuracy', `Your phone did not say how exact its position is. ${help}`);
  }
  if (fix.accuracyM > WORST_ACCURACY_M) {
    const accuracy = sayDistance(Math.ceil(fix.accuracyM));
    return refuse('poor_accuracy', `GPS accuracy is ${accuracy} (limit ${WORST_ACCURACY_M} m). ${help}`);
  }
  const measured = measure(site, fix);
  if (measured.inRange) return null;
  return refuse('outside_site', `You are ${sayDistanceTo(measured)} from the site (limit ${site.radiusM} m)`);
}
