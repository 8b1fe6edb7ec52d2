import { MapView, StyleURL } from '@rnmapbox/maps';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getLanguage } from '@/i18n/i18n';
import { useIsDarkTheme } from '@/theme/colors';

/** A flat, north-up MapView that fills its parent, in the app's theme and language. */
export function MapboxBaseMap(props: ComponentProps<typeof MapView>): ReactElement {
  const isDarkTheme = useIsDarkTheme();

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      // With the default style, Standard, localizeLabels throws on Android.
      styleURL={isDarkTheme ? StyleURL.Dark : StyleURL.Street}
      localizeLabels={{ locale: getLanguage() }}
      // Android's SurfaceView ignores the clipping and opacity of its ancestors.
      surfaceView={false}
      // Mapbox's terms require the logo and the attribution button.
      logoEnabled
      attributionEnabled
      scaleBarEnabled={false}
      compassEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      {...props}
    />
  );
}
