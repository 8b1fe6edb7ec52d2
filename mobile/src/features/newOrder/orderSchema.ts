import * as z from 'zod';
import {
  PackageSize,
  Vehicle,
  type CustomerResponse,
  type OrderDetail,
  type OrderInput,
  type ParsedOrder,
} from '@/api/generated';
import { addressSchema, buildAddressValues } from '@/features/addresses/addressSchema';
import { useDeviceSettings } from '@/store/deviceSettings';
import { createAmountSchema, mobileNumber, optionalNote, requiredName } from '@/utils/fieldSchemas';
import { convertToFils, FILS_PER_KWD } from '@/utils/money';
import { extractNationalNumber } from '@/utils/phoneNumbers';

const MAX_COD_FILS = 10_000 * FILS_PER_KWD;

/** The photo is uploaded after the order exists. */
export type OrderSubmission = { body: OrderInput; photoUri: string | null };

export const recipientSchema = addressSchema.extend({
  customer_name: requiredName,
  customer_phone: mobileNumber,
});

export const orderSchema = recipientSchema
  .extend({
    pickup_id: z.string().nullable(),
    save_customer: z.boolean(),
    package_desc: optionalNote,
    size: z.enum(PackageSize),
    vehicle: z.enum(Vehicle),
    cod_kwd: createAmountSchema({ minFils: 0, maxFils: MAX_COD_FILS, errorCode: 'cod_too_large' }),
    external_reference: z.string().nullable(),
    photoUri: z.string().nullable(),
  })
  .transform(({ lat, lng, photoUri, ...fields }): OrderSubmission => ({
    body: { ...fields, drop_lat: lat, drop_lng: lng },
    photoUri,
  }));

export type RecipientValues = z.input<typeof recipientSchema>;
export type OrderValues = z.input<typeof orderSchema>;

export function buildCustomerValues(customer?: CustomerResponse): RecipientValues {
  return {
    customer_name: customer?.name ?? '',
    customer_phone: extractNationalNumber(customer?.phone ?? ''),
    ...buildAddressValues(customer),
  };
}

export function buildRecipientValues(order: ParsedOrder | OrderDetail): RecipientValues {
  return {
    customer_name: order.customer_name ?? '',
    customer_phone: extractNationalNumber(order.customer_phone ?? ''),
    ...buildAddressValues({ ...order, lat: order.drop_lat, lng: order.drop_lng }),
  };
}

export function buildNewOrderValues(customer?: CustomerResponse): OrderValues {
  const { lastSize, lastVehicle } = useDeviceSettings.getState();
  return {
    ...buildCustomerValues(customer),
    pickup_id: null,
    save_customer: true,
    package_desc: '',
    size: lastSize,
    vehicle: lastVehicle,
    cod_kwd: '',
    external_reference: null,
    photoUri: null,
  };
}

export function buildRepeatedOrderValues(order: OrderDetail): OrderValues {
  return {
    ...buildRecipientValues(order),
    pickup_id: order.pickup_id,
    save_customer: false,
    package_desc: order.package_desc ?? '',
    size: order.size,
    vehicle: order.vehicle,
    cod_kwd: convertToFils(order.cod_kwd) > 0 ? order.cod_kwd : '',
    // A second attempt is still the store's same order; a repeat of a delivered one is not.
    external_reference: order.status === 'delivered' ? null : order.external_reference,
    photoUri: null,
  };
}
