import type { Moment } from '../records/moment';

export const SAME_PLACE_METRES = 150;
const EARTH_RADIUS_METRES = 6_371_000;

export interface Spot {
  lat: number;
  lng: number;
}

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function metresBetween(a: Spot, b: Spot): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The nearest named place that counts as the same spot. */
export function placeAt<Named extends Spot>(spot: Spot, places: Named[]): Named | undefined {
  return places
    .filter((place) => metresBetween(spot, place) <= SAME_PLACE_METRES)
    .sort((a, b) => metresBetween(spot, a) - metresBetween(spot, b))[0];
}

export function spotOf({ lat, lng }: Pick<Moment, 'lat' | 'lng'>): Spot | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** The place's name, or else short coordinates; null where nothing is known. */
export function placeLabel(moment: Pick<Moment, 'lat' | 'lng' | 'placeName'>): string | null {
  const spot = spotOf(moment);
  return moment.placeName || (spot && `${spot.lat.toFixed(3)}, ${spot.lng.toFixed(3)}`);
}
