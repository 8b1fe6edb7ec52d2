// Hermes has no Intl.PluralRules, without which i18next picks the wrong Arabic plural form.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@/api/generated';
import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const ARABIC_LETTER = /[\u0600-\u06ff]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_MARK = '\u200f';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ar: { translation: ar } },
  lng: 'en',
  initAsync: false,
  interpolation: { escape: isolateText },
});

export function getLanguage(): Language {
  return i18n.language === 'ar' ? 'ar' : 'en';
}

export function containsArabic(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

/**
 * Gives a value its own direction inside a sentence, so that a phone number stays left-to-right
 * in Arabic and an Arabic name does not reorder an English line. Applied to every interpolation.
 */
export function isolateText(text: string): string {
  const isMixed = getLanguage() === 'ar' || containsArabic(text);
  return isMixed ? FIRST_STRONG_ISOLATE + text + POP_ISOLATE : text;
}

/** Joins the parts that are present, in the reading order of the current language. */
export function joinParts(parts: (string | null | undefined | false)[], separator = ' · '): string {
  const line = parts.flatMap((part) => (part ? isolateText(part) : [])).join(separator);
  return getLanguage() === 'ar' ? RIGHT_TO_LEFT_MARK + line : line;
}
