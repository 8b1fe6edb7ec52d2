import type { AxiosError } from 'axios';
import type { ErrorCode, ErrorResponse } from './generated';

export type RequestErrorCode = ErrorCode | 'offline' | 'unreachable';

const TRANSIENT_CODES: RequestErrorCode[] = [
  'unreachable',
  'internal_error',
  'database_unavailable',
  'payments_unavailable',
];

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
    readonly fields: ErrorResponse['fields'] = {},
    readonly details: ErrorResponse['details'] = {},
  ) {
    super(message);
  }
}

export function convertAxiosError(error: AxiosError<Partial<ErrorResponse> | null>): RequestError {
  if (!error.response) return new RequestError('unreachable', error.message);
  // A proxy's error page has no code.
  const { code = 'internal_error', message, fields, details } = error.response.data ?? {};
  return new RequestError(code, message ?? error.message, fields, details);
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): error is RequestError {
  return error instanceof RequestError && error.code === code;
}

/** Whether the same request may succeed when it is sent again. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.some((code) => hasErrorCode(error, code));
}
