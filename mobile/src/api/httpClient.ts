import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { convertAxiosError, RequestError } from './RequestError';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;

type HttpConfig = {
  apiUrl: string;
  getAccessToken: () => string | null;
  onTokenRefused: () => void;
};

const axiosInstance = create();
let httpConfig: HttpConfig | undefined;

export function configureHttpClient(config: HttpConfig): void {
  httpConfig = config;
}

/** Sends every request of the generated client. A failed request throws a RequestError. */
export async function sendRequest<Body>(request: AxiosRequestConfig): Promise<Body> {
  if (!httpConfig) throw new Error('sendRequest was called before configureHttpClient');
  if (request.method !== 'GET' && !onlineManager.isOnline()) {
    throw new RequestError('offline', `${request.method} ${request.url} was blocked while offline`);
  }
  const { apiUrl, getAccessToken, onTokenRefused } = httpConfig;
  const token = getAccessToken();
  const headers = { ...request.headers, Authorization: token && `Bearer ${token}` };
  const timeout = request.data instanceof FormData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  try {
    const config = { ...request, baseURL: apiUrl, headers, timeout };
    return (await axiosInstance.request<Body>(config)).data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const requestError = convertAxiosError(error);
    // A late response for a previous token must not end the current sign-in.
    const isCurrentToken = token !== null && token === getAccessToken();
    if (requestError.code === 'unauthenticated' && isCurrentToken) onTokenRefused();
    throw requestError;
  }
}
