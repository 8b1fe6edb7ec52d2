import { screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { queryClient } from '@/api/queryClient';
import {
  api,
  closeApp,
  fillField,
  renderApp,
  renderSignedInApp,
  services,
  tapButton,
  tapTab,
} from './support/renderApp';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

beforeEach(() => getLocales.mockReturnValue([{ languageCode: 'en' }]));

async function submitSignIn() {
  await renderApp();
  await fillField('Email', 'owner@example.com');
  await fillField('Password', 'كلمة السر ١٢٣');
  await tapButton('Sign in');
}

it('sends a password with its digits as typed', async () => {
  await submitSignIn();

  await screen.findByText('No orders yet');
  expect(api.getRequestBodies('POST /auth/sign-in')).toMatchObject([{ password: 'كلمة السر ١٢٣' }]);
});

it('shows a refused sign-in under the password', async () => {
  api.failNextRequest('POST /auth/sign-in', 401, {
    code: 'invalid_credentials',
    fields: { password: 'wrong_email_or_password' },
  });

  await submitSignIn();

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong email or password');
});

it('offers to try again with the same input after a server fault', async () => {
  api.failNextRequest('POST /auth/sign-in', 502);
  await submitSignIn();

  await tapButton('Try again');

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

it('returns to sign-in when the token has expired', async () => {
  api.failNextRequest('GET /orders', 401, { code: 'unauthenticated' });

  await renderSignedInApp();

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

it('removes the token and the cache at sign-out', async () => {
  await renderSignedInApp();
  await screen.findByText('No orders yet');

  await tapTab('More');
  for (const name of [/Settings/, 'Sign out']) await tapButton(name);
  await screen.findByText('Sign out?');
  await tapButton('Sign out');

  await screen.findByText('Welcome back');
  expect(await services.accessTokenStorage.readToken()).toBeNull();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

it('reloads only once when the direction stays left-to-right in Arabic', async () => {
  await renderApp();
  await tapButton('العربية');
  await tapButton('Reload now');
  await waitFor(() => expect(services.layoutDirection.reloadInDirection).toHaveBeenCalled());

  await closeApp();
  await renderApp();

  expect(screen.getByText('حيّاك الله')).toBeOnTheScreen();
  expect(services.layoutDirection.reloadInDirection.mock.calls).toEqual([[true]]);
});

it('mirrors the layout once on a phone that is set to Arabic', async () => {
  getLocales.mockReturnValue([{ languageCode: 'ar' }]);

  await renderApp();
  await closeApp();
  await renderApp();

  expect(services.layoutDirection.reloadInDirection.mock.calls).toEqual([[true]]);
});
