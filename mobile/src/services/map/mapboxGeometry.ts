import type { MapPoint } from './mapService';

type Position = [longitude: number, latitude: number];

// About 1 km in Kuwait. Mapbox fits bounds that have no area at its maximum zoom level.
const MIN_SPAN_DEGREES = 0.01;

export function convertToPosition({ lat, lng }: MapPoint): Position {
  return [lng, lat];
}

/** Returns bounds that contain all `points` and span at least MIN_SPAN_DEGREES on each axis. */
export function computeBounds(points: MapPoint[]): { ne: Position; sw: Position } {
  const [south, north] = computeRange(points.map((point) => point.lat));
  const [west, east] = computeRange(points.map((point) => point.lng));
  return { ne: [east, north], sw: [west, south] };
}

function computeRange(degrees: number[]): [min: number, max: number] {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
}
