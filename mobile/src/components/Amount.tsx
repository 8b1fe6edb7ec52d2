import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { formatKwd } from '@/utils/money';
import { Text, type TextVariant } from './Text';

type Props = { kwd: string; variant?: TextVariant; color?: ColorName };

export function Amount({ kwd, variant = 'strong', color }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-1">
      <Text variant={variant} color={color}>
        {formatKwd(kwd)}
      </Text>
      <Text variant="caption" color={color}>
        {t('common.currency')}
      </Text>
    </View>
  );
}
