import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { FeeQuote } from '@/api/generated';
import { Amount } from '@/components/Amount';
import { SubmitButton } from '@/components/form/SubmitButton';
import type { Submission } from '@/components/form/useApiForm';
import { LabeledValue } from '@/components/LabeledValue';
import { Text } from '@/components/Text';
import { findQuote } from '@/features/orders/feeQuotes';
import { TopUpBanner } from '@/features/wallet/TopUpBanner';
import { convertToFils, convertToKwd } from '@/utils/money';
import type { OrderValues } from './orderSchema';

type Props = {
  submission: Submission;
  quotes: FeeQuote[];
  availableKwd: string;
  hasPickup: boolean;
};

export function OrderFooter({ submission, quotes, availableKwd, hasPickup }: Props): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<OrderValues>();
  const [vehicle, size] = useWatch({ control, name: ['vehicle', 'size'] });
  // With the keyboard open, a small phone has room for the button only.
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);

  const quote = findQuote(quotes, vehicle, size);
  const shortfallFils = quote ? convertToFils(quote.fee_kwd) - convertToFils(availableKwd) : 0;
  // After an attempt without a response, the missing amount may be this very order's hold.
  const isUnaffordable =
    shortfallFils > 0 && !submission.isRetry && !submission.isSubmitting && !submission.isSubmitted;

  return (
    <>
      {isUnaffordable && (
        <TopUpBanner
          tone="danger"
          message={t('newOrder.shortfall', { amount: convertToKwd(shortfallFils) })}
        />
      )}
      {!isKeyboardOpen && (
        <View className="flex-row justify-between gap-3">
          <LabeledValue label={t('orders.fee')}>
            {quote ? (
              <Amount kwd={quote.fee_kwd} variant="heading" />
            ) : (
              <Text variant="heading" color="foreground-muted">
                {t('common.noValue')}
              </Text>
            )}
          </LabeledValue>
          <LabeledValue label={t('newOrder.available')} className="items-end gap-0.5">
            <Amount kwd={availableKwd} />
          </LabeledValue>
        </View>
      )}
      <SubmitButton
        submission={submission}
        label={t('newOrder.send')}
        icon="radio-outline"
        isDisabled={!quote || !hasPickup || isUnaffordable}
      />
    </>
  );
}
