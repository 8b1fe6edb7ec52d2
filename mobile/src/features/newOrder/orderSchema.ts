import * as z from 'zod';
import { PackageSize, Vehicle, type CustomerResponse, type OrderInput } from '@/api/generated';
import { addressSchema, buildAddressValues } from '@/features/addresses/addressSchema';
import { useDeviceSettings } from '@/store/deviceSettings';
import { createAmountSchema, mobileNumber, optionalNote, requiredName } from '@/utils/fieldSchemas';
import { FILS_PER_KWD } from '@/utils/money';
import { extractNationalNumber } from '@/utils/phoneNumbers';

const MAX_COD_FILS = 10_000 * FILS_PER_KWD;

export const recipientSchema = addressSchema.extend({
  customer_name: requiredName,
  customer_phone: mobileNumber,
});

export const orderSchema = recipientSchema
  .extend({
    /** null is the default pickup location. */
    pickup_id: z.string().nullable(),
    save_customer: z.boolean(),
    package_desc: optionalNote,
    size: z.enum(PackageSize),
    vehicle: z.enum(Vehicle),
    cod_kwd: createAmountSchema({ minFils: 0, maxFils: MAX_COD_FILS, errorCode: 'cod_too_large' }),
  })
  .transform(({ lat, lng, ...fields }): OrderInput => ({
    ...fields,
    drop_lat: lat,
    drop_lng: lng,
  }));

export type RecipientValues = z.input<typeof recipientSchema>;
export type OrderValues = z.input<typeof orderSchema>;

export function buildRecipientValues(customer?: CustomerResponse): RecipientValues {
  return {
    customer_name: customer?.name ?? '',
    customer_phone: extractNationalNumber(customer?.phone ?? ''),
    ...buildAddressValues(customer),
  };
}

export function buildNewOrderValues(customer?: CustomerResponse): OrderValues {
  const { lastSize, lastVehicle } = useDeviceSettings.getState();
  return {
    ...buildRecipientValues(customer),
    pickup_id: null,
    save_customer: true,
    package_desc: '',
    size: lastSize,
    vehicle: lastVehicle,
    cod_kwd: '',
  };
}
