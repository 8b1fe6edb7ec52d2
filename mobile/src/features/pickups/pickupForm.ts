import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  createPickupLocation,
  updatePickupLocation,
  type PickupLocationResponse,
} from '@/api/generated';
import { useApiForm, type ApiForm } from '@/components/form/useApiForm';
import { addressSchema, buildAddressValues } from '@/features/addresses/addressSchema';
import { useCloseWithToast } from '@/hooks/useCloseWithToast';
import { useSignInState } from '@/store/signInState';
import { mobileNumber, requiredName } from '@/utils/fieldSchemas';
import { extractNationalNumber } from '@/utils/phoneNumbers';
import { refreshPickupLocations } from './pickupQueries';

const pickupSchema = addressSchema.extend({
  label: requiredName,
  contact_phone: mobileNumber,
  is_default: z.boolean(),
});

type PickupValues = z.input<typeof pickupSchema>;

/** Edits `location`, or creates one when it is undefined. */
export function usePickupForm(
  location?: PickupLocationResponse,
): ApiForm<PickupValues, PickupValues> {
  const { t } = useTranslation();
  const closeWithToast = useCloseWithToast();
  const businessPhone = useSignInState((state) => state.account?.membership?.business.phone);
  const contactPhone = location?.contact_phone ?? mobileNumber.safeParse(businessPhone).data;

  return useApiForm({
    schema: pickupSchema,
    defaultValues: {
      label: location?.label ?? '',
      contact_phone: extractNationalNumber(contactPhone ?? ''),
      is_default: location?.is_default ?? false,
      ...buildAddressValues(location),
    },
    async sendBody(body) {
      await (location ? updatePickupLocation(location.id, body) : createPickupLocation(body));
      await refreshPickupLocations();
    },
    onSuccess: () => closeWithToast(t('pickups.saved')),
  });
}
