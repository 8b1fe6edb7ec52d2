import { normalizeInput } from './textNormalization';

export const COUNTRY_CODE = '+965';

const SEPARATORS = /[\s().\-\u2010-\u2015]/g;
// A bare 965 is a prefix only when a whole number follows: 9655 0142 is itself a mobile number.
const COUNTRY_PREFIX = /^(\+965|00965|965(?=\d{7,8}$))/;

export function extractNationalNumber(text: string): string {
  return normalizeInput(text).replace(SEPARATORS, '').replace(COUNTRY_PREFIX, '');
}

/** Formats "+96555550142" as "5555 0142", with a space at which no line breaks. */
export function formatPhoneNumber(phone: string): string {
  return extractNationalNumber(phone).replace(/^(\d{4})(\d{4})$/, '$1\u00a0$2');
}
