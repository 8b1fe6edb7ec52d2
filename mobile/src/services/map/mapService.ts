import type { ComponentType, ReactElement } from 'react';

export type MapPoint = { lat: number; lng: number };

/** `view` is centered on `point`, and glides there when `point` changes. */
export type MapMarker = { id: string; point: MapPoint; view: ReactElement };

export type RouteMapProps = {
  /** The camera frames all of them, and at least one is given. The user cannot move it. */
  markers: MapMarker[];
  /** The space in points to keep between the markers and each edge. */
  padding: { top: number; bottom: number; horizontal: number };
  /** Called when the tiles are on screen, and never if they fail to load. */
  onLoad: () => void;
};

export type PickerMapProps = {
  initialCenter: MapPoint;
  /** Called when the user has panned the map under the screen's own, fixed pin. */
  onCenterChange: (center: MapPoint) => void;
  onLoad: () => void;
};

/** Both maps fill their parent, and follow the app's theme and language. */
export type MapService = {
  RouteMap: ComponentType<RouteMapProps>;
  PickerMap: ComponentType<PickerMapProps>;
};
