// Zero-width space, byte order mark and the bidirectional controls that chat apps add on copy.
const INVISIBLE_CHARACTERS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
// Combining marks, tatweel and the lone hamza.
const IGNORED_MARKS = /[\u0300-\u036f\u064b-\u065f\u0670\u0640\u0621]/g;
const ARABIC_AND_PERSIAN_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹';

export function convertToWesternDigits(text: string): string {
  return text
    .replace(/[٠-٩۰-۹]/g, (digit) => String(ARABIC_AND_PERSIAN_DIGITS.indexOf(digit) % 10))
    .replaceAll('٫', '.');
}

/** Trims `text`, removes its direction marks and converts its digits. */
export function normalizeInput(text: string): string {
  return convertToWesternDigits(text.replace(INVISIBLE_CHARACTERS, '').trim());
}

/** Maps the spellings of a text to one form: case, digits, diacritics and Arabic letter forms. */
export function foldSearchText(text: string): string {
  // NFKD splits أ, إ, آ, ؤ and ئ into a base letter and a combining mark.
  return normalizeInput(text)
    .normalize('NFKD')
    .replace(IGNORED_MARKS, '')
    .replaceAll('ة', 'ه')
    .replaceAll('ى', 'ي')
    .toLowerCase();
}
