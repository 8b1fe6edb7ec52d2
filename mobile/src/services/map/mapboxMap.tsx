import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import { MapboxPickerMap } from './MapboxPickerMap';
import { MapboxRouteMap } from './MapboxRouteMap';
import type { MapService } from './mapService';

/** Returns null without a token, because a MapView with a blank token crashes on Android. */
export function createMapboxMap(accessToken: string | undefined): MapService | null {
  const token = accessToken?.trim() ?? '';
  if (token === '') return null;
  let configuration: Promise<void> | undefined;

  // The first map triggers the configuration, which keeps Mapbox's start-up cost out of app launch.
  function useIsConfigured(): boolean {
    const [isConfigured, setIsConfigured] = useState(false);
    useEffect(() => {
      configuration ??= configureMapbox(token);
      void configuration.then(() => setIsConfigured(true));
    }, []);
    return isConfigured;
  }

  return {
    RouteMap: (props) => (useIsConfigured() ? <MapboxRouteMap {...props} /> : null),
    PickerMap: (props) => (useIsConfigured() ? <MapboxPickerMap {...props} /> : null),
  };
}

async function configureMapbox(accessToken: string): Promise<void> {
  // On Android setTelemetryEnabled constructs a MapView, so the token must already be set.
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}
