import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  configure,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { useDeviceSettings } from '@/store/deviceSettings';
import { SIGNED_OUT_STATE, useSignInState } from '@/store/signInState';
import { App } from '../../../mobile/App';
import { fakeAccessTokenStorage } from '../../fakeAccessTokenStorage';
import { fakePush, useFakePush } from '../../fakePush';
import { FakeApi } from './FakeApi';
import { FakeWebSocket } from './FakeWebSocket';

configure({ asyncUtilTimeout: 20_000 });
globalThis.WebSocket = FakeWebSocket;

const user = userEvent.setup();
export let api: FakeApi;
export let services;

beforeEach(async () => {
  // Responses arrive over real HTTP, between a test's steps, so act() cannot wrap every update.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  useSignInState.setState(SIGNED_OUT_STATE);
  useFakePush.setState(useFakePush.getInitialState());
  useDeviceSettings.setState(useDeviceSettings.getInitialState());
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
  api = new FakeApi();
  services = {
    apiUrl: await api.start(),
    accessTokenStorage: fakeAccessTokenStorage,
    layoutDirection: { isRTL: false, reloadInDirection: jest.fn() },
    paymentBrowser: { openPaymentPage: jest.fn() },
    push: { ...fakePush },
    alertSound: { playSound: jest.fn() },
    map: null,
    localFiles: { deleteCachedFiles: jest.fn() },
  };
});

afterEach(async () => {
  await closeApp();
  api.stop();
});

/** Ends the process as far as the app can tell: only AsyncStorage remains. */
export async function closeApp() {
  await cleanupAsync();
  queryClient.clear();
}

export async function renderApp() {
  render(<App services={services} />);
  await screen.findAllByRole('heading');
}

export async function storeSignIn() {
  await fakeAccessTokenStorage.writeToken('token');
  await useSignInState.setState({ account: api.account });
}

export async function renderSignedInApp() {
  await storeSignIn();
  await renderApp();
}

export async function tapButton(name) {
  await user.press((await screen.findAllByRole('button', { name })).at(-1));
}

export async function tapTab(name) {
  // React Navigation gives a tab the button role on iOS.
  await user.press(await screen.findByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
}

export async function selectOption(name) {
  await user.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label, value) {
  await user.paste(await screen.findByLabelText(label), value);
}

export function streamEvents(afterSequence = 0) {
  return act(async () => FakeWebSocket.latest.deliverBatch(api.buildEventBatch(afterSequence)));
}
