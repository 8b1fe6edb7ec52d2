import { Camera, type MapState } from '@rnmapbox/maps';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapboxBaseMap } from './MapboxBaseMap';
import { convertToPosition } from './mapboxGeometry';
import type { PickerMapProps } from './mapService';

// Shows street names and about one block of an area.
const INITIAL_ZOOM_LEVEL = 15;

export function MapboxPickerMap({
  initialCenter,
  onCenterChange,
  onLoad,
}: PickerMapProps): ReactElement {
  // On Android isGestureActive is false during inertia and during a double-tap zoom, and both move
  // the center. Every camera change after the first touch or gesture is therefore reported.
  const hasUserInteracted = useRef(false);

  function recordInteraction() {
    hasUserInteracted.current = true;
  }

  function handleCameraChange({ gestures, properties }: MapState) {
    if (gestures.isGestureActive) recordInteraction();
    if (!hasUserInteracted.current) return;
    const [lng, lat] = properties.center;
    if (lat !== undefined && lng !== undefined) onCenterChange({ lat, lng });
  }

  return (
    <View style={StyleSheet.absoluteFill} onTouchStart={recordInteraction}>
      <MapboxBaseMap onCameraChanged={handleCameraChange} onDidFinishLoadingMap={onLoad}>
        <Camera
          defaultSettings={{
            centerCoordinate: convertToPosition(initialCenter),
            zoomLevel: INITIAL_ZOOM_LEVEL,
          }}
        />
      </MapboxBaseMap>
    </View>
  );
}
