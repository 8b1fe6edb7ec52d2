import { Camera, MarkerView } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { MapboxBaseMap } from './MapboxBaseMap';
import { computeBounds, convertToPosition } from './mapboxGeometry';
import type { MapMarker, RouteMapProps } from './mapService';
import { INTERPOLATION_DURATION_MS, useInterpolatedPoint } from './useInterpolatedPoint';

// The screen's sheet covers this many points at the bottom of the map.
const SHEET_OVERLAP = 24;
const ORNAMENT_MARGIN = 8;
const ORNAMENT_BOTTOM = SHEET_OVERLAP + ORNAMENT_MARGIN;

export function MapboxRouteMap({ markers, padding, onLoad }: RouteMapProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const cameraStop = {
    bounds: computeBounds(markers.map((marker) => marker.point)),
    padding: {
      paddingTop: padding.top,
      paddingBottom: padding.bottom,
      paddingLeft: padding.horizontal,
      paddingRight: padding.horizontal,
    },
  };

  return (
    <MapboxBaseMap
      // pointerEvents="none" would also disable the attribution button.
      scrollEnabled={false}
      zoomEnabled={false}
      logoPosition={{ bottom: ORNAMENT_BOTTOM, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom: ORNAMENT_BOTTOM, right: ORNAMENT_MARGIN }}
      onDidFinishLoadingMap={onLoad}
    >
      <Camera
        // Without defaultSettings the first animation starts from a view of the whole world.
        defaultSettings={cameraStop}
        {...cameraStop}
        animationMode="easeTo"
        animationDuration={isMotionReduced ? 0 : INTERPOLATION_DURATION_MS}
      />
      {markers.map((marker) => (
        <InterpolatedMarker key={marker.id} marker={marker} />
      ))}
    </MapboxBaseMap>
  );
}

function InterpolatedMarker({ marker }: { marker: MapMarker }): ReactElement {
  const point = useInterpolatedPoint(marker.point);

  return (
    <MarkerView coordinate={convertToPosition(point)} allowOverlap pointerEvents="none">
      {marker.view}
    </MarkerView>
  );
}
