import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { joinParts } from '@/i18n/i18n';
import { useIsOwner } from '@/store/signInState';
import type { Tone } from '@/theme/colors';
import { convertToFils, FILS_PER_KWD } from '@/utils/money';
import { openTopUpSheet } from './TopUpSheet';
import { useWallet } from './walletQueries';

const LOW_BALANCE_FILS = 5 * FILS_PER_KWD;

/** A message about the balance, with what this member can do about it. */
export function TopUpBanner({ tone, message }: { tone: Tone; message: string }): ReactNode {
  const { t } = useTranslation();
  return useIsOwner() ? (
    <Banner
      tone={tone}
      message={message}
      action={{ label: t('wallet.topUp'), onPress: openTopUpSheet }}
    />
  ) : (
    <Banner tone={tone} message={joinParts([message, t('wallet.askOwner')])} />
  );
}

export function LowBalanceBanner(): ReactNode {
  const { t } = useTranslation();
  const wallet = useWallet().data;
  if (!wallet || convertToFils(wallet.available_kwd) >= LOW_BALANCE_FILS) return null;
  return <TopUpBanner tone="warning" message={t('wallet.lowBalance')} />;
}
