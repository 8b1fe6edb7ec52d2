import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapPoint } from './mapService';

export const INTERPOLATION_DURATION_MS = 1_000;

/** Moves linearly from the displayed point to `point`, and rerenders the caller on every frame. */
export function useInterpolatedPoint(point: MapPoint): MapPoint {
  const { lat, lng } = point;
  const isMotionReduced = useReducedMotion();
  const [displayedPoint, setDisplayedPoint] = useState(point);
  const getDisplayedPoint = useEffectEvent(() => displayedPoint);

  useEffect(() => {
    const start = getDisplayedPoint();
    if (isMotionReduced || (start.lat === lat && start.lng === lng)) return;
    const startTime = performance.now();
    let frameId = requestAnimationFrame(renderFrame);

    function renderFrame() {
      const progress = Math.min((performance.now() - startTime) / INTERPOLATION_DURATION_MS, 1);
      setDisplayedPoint({
        lat: start.lat * (1 - progress) + lat * progress,
        lng: start.lng * (1 - progress) + lng * progress,
      });
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    }

    return () => cancelAnimationFrame(frameId);
  }, [lat, lng, isMotionReduced]);

  return isMotionReduced ? point : displayedPoint;
}
