import * as z from 'zod';
import {
  BusinessType,
  createBusiness,
  updateBusiness,
  type BusinessInput,
  type BusinessResponse,
} from '@/api/generated';
import { useApiForm, type ApiForm } from '@/components/form/useApiForm';
import { refreshAccount } from '@/features/auth/signInLifecycle';
import { businessPhone, requiredName } from '@/utils/fieldSchemas';
import { extractNationalNumber } from '@/utils/phoneNumbers';

const businessSchema = z.object({
  name: requiredName,
  phone: businessPhone,
  type: z.enum(BusinessType),
});

/** Edits `business`, or creates one when it is undefined. */
export function useBusinessForm(
  business?: BusinessResponse,
  onSuccess?: () => void,
): ApiForm<BusinessInput, BusinessInput> {
  const saveBusiness = business ? updateBusiness : createBusiness;
  return useApiForm({
    schema: businessSchema,
    defaultValues: {
      name: business?.name ?? '',
      phone: extractNationalNumber(business?.phone ?? ''),
      type: business?.type ?? 'store',
    },
    // Also after a failure, because a request whose response was lost has created the business.
    sendBody: (body) => saveBusiness(body).finally(refreshAccount),
    onSuccess,
  });
}
