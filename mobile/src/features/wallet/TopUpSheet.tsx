import { useEffect, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';
import { Banner } from '@/components/Banner';
import { BareInput } from '@/components/form/BareInput';
import { FieldError } from '@/components/form/FieldFrame';
import { SubmitButton } from '@/components/form/SubmitButton';
import { OptionTiles } from '@/components/OptionTiles';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { showSuccessToast } from '@/components/toasts';
import { translateFieldError } from '@/i18n/errorMessages';
import { formatKwd } from '@/utils/money';
import { convertToWesternDigits } from '@/utils/textNormalization';
import { useTopUpForm } from './useTopUpForm';
import { useHasPendingTopUp } from './walletQueries';

const PRESET_OPTIONS = ['10', '25', '50', '100'].map((label) => ({ label, value: `${label}.000` }));
const MAX_AMOUNT_LENGTH = 9;
const DIGIT_WIDTH = 27;
const AMOUNT_STYLE = {
  height: 64,
  fontSize: 44,
  fontFamily: 'IBMPlexSansArabic_700Bold',
  textAlign: 'center',
} as const;

const useIsTopUpOpen = create(() => false);

export function openTopUpSheet(): void {
  useIsTopUpOpen.setState(true);
}

function closeTopUpSheet(): void {
  useIsTopUpOpen.setState(false);
}

function TopUpForm(): ReactNode {
  const { t } = useTranslation();
  const hasPendingTopUp = useHasPendingTopUp();
  const [hasFailed, setHasFailed] = useState(false);
  const { form, submission } = useTopUpForm((topUp) => {
    setHasFailed(topUp.state === 'failed');
    if (topUp.state !== 'done') return;
    showSuccessToast(t('wallet.toppedUp', { amount: formatKwd(topUp.amount_kwd) }));
    closeTopUpSheet();
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'amount_kwd' });
  const error = translateFieldError(fieldState.error?.message);

  return (
    <>
      <View className="items-center pb-2">
        <View className="flex-row items-end">
          <BareInput
            ref={ref}
            aria-label={t('wallet.amount')}
            value={value}
            onChangeText={(text) => onChange(convertToWesternDigits(text))}
            keyboardType="decimal-pad"
            maxLength={MAX_AMOUNT_LENGTH}
            selectTextOnFocus
            allowFontScaling={false}
            style={[AMOUNT_STYLE, { width: Math.max(value.length, 2) * DIGIT_WIDTH }]}
          />
          <Text variant="secondary" className="px-1 pb-2.5">
            {t('common.currency')}
          </Text>
        </View>
        {error ? (
          <FieldError message={error} />
        ) : (
          <Text variant="caption">{t('wallet.limits')}</Text>
        )}
      </View>
      <OptionTiles
        label={t('wallet.presets')}
        options={PRESET_OPTIONS}
        value={value}
        onChange={onChange}
      />
      {hasFailed && <Banner tone="danger" message={t('wallet.paymentFailed')} />}
      {!hasFailed && hasPendingTopUp && (
        <Banner tone="warning" icon="time-outline" message={t('wallet.paymentPending')} />
      )}
      <SubmitButton
        submission={submission}
        label={t('wallet.continue')}
        icon="lock-closed-outline"
      />
    </>
  );
}

/** Mounted once, so that a payment outlives the banner or row that opened its sheet. */
export function TopUpSheetHost(): ReactNode {
  const { t } = useTranslation();
  const isOpen = useIsTopUpOpen();
  useEffect(() => closeTopUpSheet, []);
  if (!isOpen) return null;
  return (
    <Sheet title={t('wallet.topUp')} onClose={closeTopUpSheet}>
      <TopUpForm />
    </Sheet>
  );
}
