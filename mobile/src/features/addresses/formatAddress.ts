import type { Language } from '@/api/generated';
import { getLanguage, i18n, joinParts } from '@/i18n/i18n';
import type { Address } from './addressSchema';
import { getAreaName } from './kuwaitAreas';

const NO_BREAK_SPACE = '\u00a0';
const PART_NAMES = ['block', 'street', 'avenue', 'building', 'floor', 'apartment'] as const;
// A value such as "Salem Al-Mubarak Street" or "برج الحمراء" already says what it is.
const SELF_DESCRIBING_VALUE =
  /\b(st|street|road|avenue|building|tower|complex|house|villa|floor|flat|office|shop)\b|شارع|طريق|جادة|مبنى|عمارة|برج|مجمع|منزل|دور|شقة|مكتب|محل/i;

type PartName = (typeof PART_NAMES)[number];
type AddressParts = Pick<Address, 'area'> & Partial<Pick<Address, PartName>>;

function describePart(
  address: AddressParts,
  name: PartName,
  language: Language,
): string | null | undefined {
  const value = address[name];
  if (!value || SELF_DESCRIBING_VALUE.test(value)) return value;
  return i18n.t(`addresses.parts.${name}`, { value, lng: language }).replace(' ', NO_BREAK_SPACE);
}

/** Formats the parts that `address` has, such as "Salmiya, Block 10, Street 5". */
export function formatAddress(
  address: AddressParts,
  names: readonly PartName[] = PART_NAMES,
): string {
  const parts = names.map((name) => describePart(address, name, getLanguage()));
  return joinParts([getAreaName(address.area), ...parts], i18n.t('common.comma'));
}

/** Formats only the named parts, in a language that may differ from the app's. */
export function formatAddressLine(
  address: AddressParts,
  names: PartName[],
  language: Language,
): string {
  const parts = names.map((name) => describePart(address, name, language));
  return parts.filter(Boolean).join(i18n.t('common.comma', { lng: language }));
}
