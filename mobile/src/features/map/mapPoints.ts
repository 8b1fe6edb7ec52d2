import { findArea } from '@/features/addresses/kuwaitAreas';
import type { MapPoint } from '@/services/map/mapService';

const KUWAIT_CITY: MapPoint = { lat: 29.3759, lng: 47.9774 };

export function buildPoint(lat: number | null, lng: number | null): MapPoint | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** A few areas have no known center. */
export function getAreaCenter(areaId: string): MapPoint {
  const area = findArea(areaId);
  return (area && buildPoint(area.lat, area.lng)) ?? KUWAIT_CITY;
}
