import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

// Replaces @rnmapbox/maps. As on Android, the token is set asynchronously, and constructing a
// MapView without it throws.

const INITIAL_STATE = { accessToken: '', isTelemetryEnabled: true, hasSentTelemetry: false };

export const mapboxState = { ...INITIAL_STATE };

export function resetMapbox() {
  Object.assign(mapboxState, INITIAL_STATE);
  setAccessToken.mockClear();
  setTelemetryEnabled.mockClear();
}

function assertAccessToken() {
  if (!mapboxState.accessToken.trim()) throw new Error('MapboxConfigurationException: blank token');
}

export const StyleURL = {
  Street: 'mapbox://styles/mapbox/streets-v11',
  Dark: 'mapbox://styles/mapbox/dark-v10',
};

export const setAccessToken = jest.fn(async (accessToken: string) => {
  await Promise.resolve();
  mapboxState.accessToken = accessToken;
});

export const setTelemetryEnabled = jest.fn((isEnabled: boolean) => {
  assertAccessToken();
  mapboxState.isTelemetryEnabled = isEnabled;
});

function constructNativeMap() {
  assertAccessToken();
  mapboxState.hasSentTelemetry ||= mapboxState.isTelemetryEnabled;
}

export function MapView(props: PropsWithChildren) {
  constructNativeMap();
  return <View testID="map" {...props} />;
}

export function Camera(props: object) {
  return <View testID="camera" {...props} />;
}

export function MarkerView(props: PropsWithChildren) {
  return <View testID="marker" {...props} />;
}
