/** Field rules for forms. Each error message is a key of the `fieldErrors` translations. */
import * as z from 'zod';
import { convertToKwd, parseTypedAmount } from './money';
import { COUNTRY_CODE, extractNationalNumber } from './phoneNumbers';
import { normalizeInput } from './textNormalization';

const MAX_NAME_LENGTH = 100;
const MAX_NOTE_LENGTH = 500;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const normalizedText = z.string().overwrite(normalizeInput);
export const requiredText = normalizedText.min(1, 'required');

export const requiredName = requiredText.max(MAX_NAME_LENGTH, 'too_long');
export const optionalName = normalizedText.max(MAX_NAME_LENGTH, 'too_long');
export const optionalNote = normalizedText.max(MAX_NOTE_LENGTH, 'too_long');

export const emailAddress = requiredText.regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, 'invalid_email');
export const currentPassword = z.string().min(1, 'required').max(MAX_PASSWORD_LENGTH, 'too_long');
export const newPassword = currentPassword.min(MIN_PASSWORD_LENGTH, 'password_too_short');

function createPhoneSchema(pattern: RegExp, errorCode: string): z.ZodType<string, string> {
  return requiredText
    .overwrite(extractNationalNumber)
    .regex(pattern, errorCode)
    .transform((nationalNumber) => COUNTRY_CODE + nationalNumber);
}

export const mobileNumber = createPhoneSchema(/^[569]\d{7}$/, 'invalid_mobile');
export const businessPhone = createPhoneSchema(/^([2569]\d{7}|18\d{5})$/, 'invalid_business_phone');

type AmountRange = { minFils: number; maxFils: number; errorCode: string };

/** Outputs the amount in the API's form. Blank text is zero. */
export function createAmountSchema(range: AmountRange): z.ZodType<string, string> {
  return normalizedText.transform((text, context) => {
    const amount = parseTypedAmount(text || '0');
    if ('errorCode' in amount) {
      context.addIssue(amount.errorCode);
      return z.NEVER;
    }
    if (amount.fils < range.minFils || amount.fils > range.maxFils) {
      context.addIssue(range.errorCode);
    }
    return convertToKwd(amount.fils);
  });
}
