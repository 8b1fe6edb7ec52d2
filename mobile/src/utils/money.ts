import { normalizeInput } from './textNormalization';

export const FILS_PER_KWD = 1000;

const PLAIN_AMOUNT = /^(\d{1,7}(\.\d{0,3})?|\.\d{1,3})$/;
const THOUSANDS_OR_FILS = /^[1-9]\d{0,2},\d{3}$/;

type ParsedAmount = { fils: number } | { errorCode: 'invalid_amount' | 'ambiguous_amount' };

/** Converts a decimal amount, such as the API's "-1.750", to integer fils. */
export function convertToFils(kwd: string): number {
  const [dinars = '', decimals = ''] = kwd.split('.');
  return Number(dinars + decimals.padEnd(3, '0'));
}

/** Converts integer fils to the API's form, such as "1250.500". */
export function convertToKwd(fils: number): string {
  const digits = String(Math.abs(fils)).padStart(4, '0');
  return `${fils < 0 ? '-' : ''}${digits.slice(0, -3)}.${digits.slice(-3)}`;
}

/** Formats one of the API's amounts for display, such as "−1,250.500". */
export function formatKwd(kwd: string): string {
  return kwd.replace(/\B(?=(\d{3})+\.)/g, ',').replace('-', '−');
}

/** Parses a typed amount. Nothing is rounded, and a comma that could mean thousands is refused. */
export function parseTypedAmount(text: string): ParsedAmount {
  const amountText = normalizeInput(text).replace('،', ',');
  if (THOUSANDS_OR_FILS.test(amountText)) return { errorCode: 'ambiguous_amount' };
  const kwd = amountText.replace(',', '.');
  return PLAIN_AMOUNT.test(kwd) ? { fils: convertToFils(kwd) } : { errorCode: 'invalid_amount' };
}
