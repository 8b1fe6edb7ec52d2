import type { MapPoint, RouteMapProps } from '@/services/map/mapService';

export type Size = { width: number; height: number };
export type ScreenPoint = { x: number; y: number };

/** `center` appears at `origin` on the screen. `scale` is in points per degree of latitude. */
export type Camera = { center: MapPoint; origin: ScreenPoint; scale: number };

const STREET_SCALE = 50_000;
// A degree of longitude is this much shorter than one of latitude, at Kuwait's latitude.
const LONGITUDE_FACTOR = 0.87;

export function projectPoint({ center, origin, scale }: Camera, point: MapPoint): ScreenPoint {
  return {
    x: origin.x + (point.lng - center.lng) * scale * LONGITUDE_FACTOR,
    y: origin.y - (point.lat - center.lat) * scale,
  };
}

/** Returns the center after the map is dragged by `offset` at STREET_SCALE. */
export function dragCenter(center: MapPoint, offset: ScreenPoint): MapPoint {
  return {
    lat: center.lat + offset.y / STREET_SCALE,
    lng: center.lng - offset.x / (STREET_SCALE * LONGITUDE_FACTOR),
  };
}

export function fitCamera(
  points: MapPoint[],
  size: Size,
  padding: RouteMapProps['padding'],
): Camera {
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  const innerWidth = size.width - 2 * padding.horizontal;
  const innerHeight = size.height - padding.top - padding.bottom;
  return {
    center: { lat: (south + north) / 2, lng: (west + east) / 2 },
    origin: { x: size.width / 2, y: padding.top + innerHeight / 2 },
    scale: Math.min(
      STREET_SCALE,
      innerHeight / (north - south),
      innerWidth / ((east - west) * LONGITUDE_FACTOR),
    ),
  };
}
