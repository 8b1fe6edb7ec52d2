import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';
import type {
  MapMarker,
  MapService,
  PickerMapProps,
  RouteMapProps,
} from '@/services/map/mapService';
import { useInterpolatedPoint } from '@/services/map/useInterpolatedPoint';
import { dragCenter, fitCamera, projectPoint, type Camera, type Size } from './projection';
import { SchematicTiles } from './SchematicTiles';

export const useFakeMap = create(() => ({ canLoadTiles: true }));

function reportLoad(onLoad: () => void): void {
  if (useFakeMap.getState().canLoadTiles) onLoad();
}

function ProjectedMarker({
  marker,
  camera,
  size,
}: {
  marker: MapMarker;
  camera: Camera;
  size: Size;
}): ReactNode {
  const { x, y } = projectPoint(camera, useInterpolatedPoint(marker.point));
  // A translation from the center is the same in both layout directions.
  const transform = [{ translateX: x - size.width / 2 }, { translateY: y - size.height / 2 }];
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered, { transform }]}>{marker.view}</View>
  );
}

function FakeRouteMap({ markers, padding, onLoad }: RouteMapProps): ReactNode {
  const [size, setSize] = useState<Size>();
  const points = markers.map((marker) => marker.point);

  function handleLayout(event: LayoutChangeEvent): void {
    setSize(event.nativeEvent.layout);
    reportLoad(onLoad);
  }

  return (
    <View style={styles.map} onLayout={handleLayout}>
      <SchematicTiles />
      {size &&
        markers.map((marker) => (
          <ProjectedMarker
            key={marker.id}
            marker={marker}
            size={size}
            camera={fitCamera(points, size, padding)}
          />
        ))}
    </View>
  );
}

function FakePickerMap({ initialCenter, onCenterChange, onLoad }: PickerMapProps): ReactNode {
  const [offset, setOffset] = useState({ x: 0, y: 0 });
  const dragOriginRef = useRef(offset);

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    dragOriginRef.current = { x: nativeEvent.pageX - offset.x, y: nativeEvent.pageY - offset.y };
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    const { x, y } = dragOriginRef.current;
    const nextOffset = { x: nativeEvent.pageX - x, y: nativeEvent.pageY - y };
    setOffset(nextOffset);
    onCenterChange(dragCenter(initialCenter, nextOffset));
  }

  return (
    <View
      style={styles.map}
      onLayout={() => reportLoad(onLoad)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
    >
      <SchematicTiles offset={offset} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});

export const fakeMap: MapService = { RouteMap: FakeRouteMap, PickerMap: FakePickerMap };
