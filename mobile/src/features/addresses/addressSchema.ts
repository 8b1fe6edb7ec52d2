import * as z from 'zod';
import type { PickupDetails } from '@/api/generated';
import { optionalName, optionalNote, requiredName, requiredText } from '@/utils/fieldSchemas';

export const addressSchema = z.object({
  area: z.string().min(1, 'unknown_area'),
  block: requiredText.regex(/^\d{1,3}$/, 'invalid_block'),
  street: requiredName,
  building: optionalName,
  avenue: optionalName,
  floor: optionalName,
  apartment: optionalName,
  notes: optionalNote,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});

export type AddressValues = z.input<typeof addressSchema>;
export type Address = Pick<PickupDetails, keyof AddressValues>;

export function buildAddressValues(address?: {
  [Name in keyof Address]: Address[Name] | null;
}): AddressValues {
  return {
    area: address?.area ?? '',
    block: address?.block ?? '',
    street: address?.street ?? '',
    building: address?.building ?? '',
    avenue: address?.avenue ?? '',
    floor: address?.floor ?? '',
    apartment: address?.apartment ?? '',
    notes: address?.notes ?? '',
    lat: address?.lat ?? null,
    lng: address?.lng ?? null,
  };
}
