import { RequestError } from '@/api/RequestError';
import { i18n } from './i18n';

/** A code that a newer server added gets the generic message. */
export function translateError(error: unknown): string {
  const defaultValue = i18n.t('errors.internal_error');
  return error instanceof RequestError
    ? i18n.t(`errors.${error.code}`, { defaultValue })
    : defaultValue;
}

/** Form schemas and the server report the same field error codes. */
export function translateFieldError(code: string | undefined): string | undefined {
  return code && i18n.t(`fieldErrors.${code}`, { defaultValue: i18n.t('fieldErrors.invalid') });
}
