import { Linking, Platform } from 'react-native';
import { openSystemSettings } from './systemSettings';

beforeEach(() => jest.clearAllMocks());

it.each(['bluetooth_denied', 'nearby_devices_denied', 'location_denied'] as const)(
  "opens the app's settings for %s",
  async (code) => {
    await openSystemSettings(code);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  },
);

if (Platform.OS === 'ios') {
  it("opens the app's settings for bluetooth_off", async () => {
    await openSystemSettings('bluetooth_off');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
}

if (Platform.OS === 'android') {
  it.each([
    ['android.settings.BLUETOOTH_SETTINGS', 'bluetooth_off'],
    ['android.settings.LOCATION_SOURCE_SETTINGS', 'location_off'],
  ] as const)('sends intent %s for %s', async (action, code) => {
    await openSystemSettings(code);

    expect(Linking.sendIntent).toHaveBeenCalledWith(action);
  });
}
