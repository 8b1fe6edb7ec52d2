import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { i18n } from '@/i18n/i18n';
import { useIsDarkTheme } from '@/theme/colors';
import {
  mapboxState,
  resetMapbox,
  setAccessToken,
  setTelemetryEnabled,
} from './mapbox.test-support';
import { createMapboxMap } from './mapboxMap';

jest.mock('@rnmapbox/maps', () => jest.requireActual('./mapbox.test-support'));
jest.mock('@/theme/colors', () => ({ useIsDarkTheme: jest.fn() }));

const SALMIYA = { lat: 29.33, lng: 48.07 };
const KUWAIT_CITY = { lat: 29.38, lng: 47.98 };

beforeEach(async () => {
  resetMapbox();
  jest.mocked(useIsDarkTheme).mockReturnValue(false);
  await i18n.changeLanguage('en');
});

function createService() {
  const service = createMapboxMap('pk.test');
  if (!service) throw new Error('createMapboxMap returned null for accessToken=pk.test');
  return service;
}

async function renderRouteMap(points = [SALMIYA, KUWAIT_CITY]) {
  const { RouteMap } = createService();
  const onLoad = jest.fn();
  const markers = points.map((point, index) => ({ id: String(index), point, view: <View /> }));
  render(
    <RouteMap
      markers={markers}
      padding={{ top: 80, bottom: 60, horizontal: 40 }}
      onLoad={onLoad}
    />,
  );
  return { map: await screen.findByTestId('map'), onLoad };
}

async function renderPickerMap() {
  const { PickerMap } = createService();
  const onLoad = jest.fn();
  const onCenterChange = jest.fn();
  render(<PickerMap initialCenter={SALMIYA} onCenterChange={onCenterChange} onLoad={onLoad} />);
  return { map: await screen.findByTestId('map'), onLoad, onCenterChange };
}

function emitCameraChange(center: number[], gestures: { isGestureActive: boolean }) {
  fireEvent(screen.getByTestId('map'), 'cameraChanged', { properties: { center }, gestures });
}

it.each([undefined, '', '  '])('returns null without calling Mapbox for token %p', (token) => {
  expect(createMapboxMap(token)).toBeNull();
  expect(setAccessToken).not.toHaveBeenCalled();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

describe.each([
  ['RouteMap', renderRouteMap],
  ['PickerMap', renderPickerMap],
])('%s configuration', (_name, renderMap) => {
  it('sets the token and disables telemetry before the map mounts', async () => {
    await renderMap();

    expect(mapboxState).toMatchObject({ accessToken: 'pk.test', hasSentTelemetry: false });
  });

  it.each([
    ['mapbox://styles/mapbox/streets-v11', false],
    ['mapbox://styles/mapbox/dark-v10', true],
  ])('uses style %s when isDarkTheme is %p', async (styleUrl, isDarkTheme) => {
    jest.mocked(useIsDarkTheme).mockReturnValue(isDarkTheme);

    const { map } = await renderMap();

    expect(map).toHaveProp('styleURL', styleUrl);
  });

  it.each(['en', 'ar'])('localizes labels when the language is %s', async (locale) => {
    await i18n.changeLanguage(locale);

    const { map } = await renderMap();

    expect(map).toHaveProp('localizeLabels', { locale });
  });

  it('shows the logo and the attribution as its only ornaments', async () => {
    const { map } = await renderMap();

    expect(map.props).toMatchObject({
      logoEnabled: true,
      attributionEnabled: true,
      scaleBarEnabled: false,
      compassEnabled: false,
    });
  });

  it('calls onLoad when the map finishes loading', async () => {
    const { map, onLoad } = await renderMap();

    fireEvent(map, 'didFinishLoadingMap');

    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  it('does not call onLoad when the style loads and the tiles fail', async () => {
    const { map, onLoad } = await renderMap();

    fireEvent(map, 'didFinishLoadingStyle');
    fireEvent(map, 'mapLoadingError');

    expect(onLoad).not.toHaveBeenCalled();
  });
});

describe('RouteMap', () => {
  it('passes marker coordinates with the longitude first', async () => {
    await renderRouteMap([SALMIYA]);

    expect(screen.getByTestId('marker')).toHaveProp('coordinate', [48.07, 29.33]);
  });

  it('frames all markers inside the padding', async () => {
    await renderRouteMap();

    expect(screen.getByTestId('camera').props).toMatchObject({
      bounds: { ne: [48.07, 29.38], sw: [47.98, 29.33] },
      padding: { paddingTop: 80, paddingBottom: 60, paddingLeft: 40, paddingRight: 40 },
    });
  });

  it.each([
    ['a single marker', [SALMIYA]],
    ['coincident markers', [SALMIYA, SALMIYA]],
  ])('frames about one kilometer around %s', async (_description, points) => {
    await renderRouteMap(points);

    expect(screen.getByTestId('camera').props.bounds).toEqual({
      ne: [expect.closeTo(48.075, 5), expect.closeTo(29.335, 5)],
      sw: [expect.closeTo(48.065, 5), expect.closeTo(29.325, 5)],
    });
  });

  it('disables every gesture', async () => {
    const { map } = await renderRouteMap();

    expect(map.props).toMatchObject({
      scrollEnabled: false,
      zoomEnabled: false,
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  it('positions the logo and the attribution above the sheet', async () => {
    const { map } = await renderRouteMap();

    expect(map.props).toMatchObject({
      logoPosition: { bottom: 32 },
      attributionPosition: { bottom: 32 },
    });
  });
});

describe('PickerMap', () => {
  it('starts at initialCenter', async () => {
    await renderPickerMap();

    expect(screen.getByTestId('camera').props.defaultSettings.centerCoordinate).toEqual([
      48.07, 29.33,
    ]);
  });

  it('does not report the initial camera position', async () => {
    const { onCenterChange } = await renderPickerMap();

    emitCameraChange([48.07, 29.33], { isGestureActive: false });

    expect(onCenterChange).not.toHaveBeenCalled();
  });

  it('reports the center during a pan', async () => {
    const { onCenterChange } = await renderPickerMap();

    emitCameraChange([48.08, 29.34], { isGestureActive: true });

    expect(onCenterChange).toHaveBeenLastCalledWith({ lat: 29.34, lng: 48.08 });
  });

  it('reports the center during inertia', async () => {
    const { onCenterChange } = await renderPickerMap();

    emitCameraChange([48.08, 29.34], { isGestureActive: true });
    emitCameraChange([48.09, 29.35], { isGestureActive: false });

    expect(onCenterChange).toHaveBeenLastCalledWith({ lat: 29.35, lng: 48.09 });
  });

  it('reports the center during a double-tap zoom', async () => {
    const { map, onCenterChange } = await renderPickerMap();

    fireEvent(map, 'touchStart');
    emitCameraChange([48.08, 29.34], { isGestureActive: false });

    expect(onCenterChange).toHaveBeenLastCalledWith({ lat: 29.34, lng: 48.08 });
  });
});
