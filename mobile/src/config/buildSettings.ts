/** Expo inlines EXPO_PUBLIC_ variables when it bundles the app. See .env.example. */
export function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  return apiUrl.replace(/\/$/, '');
}

export function readMapboxToken(): string | undefined {
  return process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
}
