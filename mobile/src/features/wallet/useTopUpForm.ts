import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import * as z from 'zod';
import { createTopUp, getTopUp, type TopUpResponse } from '@/api/generated';
import { useApiForm, type ApiForm } from '@/components/form/useApiForm';
import { getLanguage } from '@/i18n/i18n';
import { useServices } from '@/services/services';
import { createAmountSchema } from '@/utils/fieldSchemas';
import { FILS_PER_KWD } from '@/utils/money';
import { refreshWallet } from './walletQueries';

const DEFAULT_AMOUNT_KWD = '25.000';

const topUpSchema = z.object({
  amount_kwd: createAmountSchema({
    minFils: 5 * FILS_PER_KWD,
    maxFils: 1000 * FILS_PER_KWD,
    errorCode: 'top_up_out_of_range',
  }),
});

type TopUpValues = z.input<typeof topUpSchema>;

export function useTopUpForm(
  onReturn: (topUp: TopUpResponse) => void,
): ApiForm<TopUpValues, TopUpValues> {
  const { paymentBrowser } = useServices();
  const attemptIdRef = useRef<string>(null);

  async function payTopUp({ amount_kwd }: TopUpValues): Promise<TopUpResponse> {
    // Until its outcome is known, the same amount reopens the same payment and cannot pay twice.
    attemptIdRef.current ??= randomUUID();
    const headers = { 'Idempotency-Key': `${attemptIdRef.current}:${amount_kwd}` };
    const checkout = await createTopUp({ amount_kwd, language: getLanguage() }, headers);
    if (checkout.state === 'pending') await paymentBrowser.openPaymentPage(checkout.payment_url);

    const topUp = await getTopUp(checkout.id).finally(refreshWallet);
    if (topUp.state !== 'pending') attemptIdRef.current = null;
    return topUp;
  }

  return useApiForm({
    schema: topUpSchema,
    defaultValues: { amount_kwd: DEFAULT_AMOUNT_KWD },
    sendBody: payTopUp,
    onSuccess: onReturn,
  });
}
