import { RequestError } from '@/api/RequestError';
import { i18n } from './i18n';

/** A code that a newer server added gets the generic message. */
export function translateError(error: unknown): string {
  const defaultValue = i18n.t('errors.internal_error');
  if (!(error instanceof RequestError)) return defaultValue;
  // The cause of a rejected field, such as a file, says more than the error's own code.
  const [fieldCode] = Object.values(error.fields);
  return translateFieldError(fieldCode) ?? i18n.t(`errors.${error.code}`, { defaultValue });
}

/** Form schemas and the server report the same field error codes. */
export function translateFieldError(code: string | undefined): string | undefined {
  return code && i18n.t(`fieldErrors.${code}`, { defaultValue: i18n.t('fieldErrors.invalid') });
}
