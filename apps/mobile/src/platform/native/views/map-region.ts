import type { Region } from 'react-native-maps';

const CONTIGUOUS_US_REGION = {
  latitude: 39,
  longitude: -97,
  latitudeDelta: 40,
  longitudeDelta: 60,
};
/** About 500 m, so that a single pin is shown with its neighborhood. */
const MIN_SPAN_DEGREES = 0.005;
const PADDING_FACTOR = 1.5;

function getCenterAndSpan(degrees: number[], maxSpan: number): [center: number, span: number] {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  const span = Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES);
  return [(min + max) / 2, Math.min(span, maxSpan)];
}

export function getRegionAround(positions: { lat: number; lng: number }[]): Region {
  if (positions.length === 0) return CONTIGUOUS_US_REGION;
  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions.map(({ lng }) => lng);
  // MapKit raises an exception for a span beyond the globe.
  const [latitude, latitudeDelta] = getCenterAndSpan(latitudes, 180);
  const [longitude, longitudeDelta] = getCenterAndSpan(longitudes, 360);
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
