import { getDate } from 'date-fns/getDate';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DailySpend } from '@/api/generated';
import { Text } from '@/components/Text';
import { getKuwaitDay } from '@/utils/kuwaitTime';
import { mergeClasses } from '@/utils/mergeClasses';
import { convertToFils } from '@/utils/money';

export function SpendChart({ month, days }: { month: string; days: DailySpend[] }): ReactNode {
  const { t } = useTranslation();
  const dayCount = getDaysInMonth(parseISO(month));
  const bars = Array.from({ length: dayCount }, (_, index) => {
    const daily = days.find(({ day }) => getDate(parseISO(day)) === index + 1);
    // A day's refunds can exceed its charges.
    const fils = Math.max(0, convertToFils(daily?.spend_kwd ?? '0'));
    return { fils, isToday: daily?.day === getKuwaitDay() };
  });
  const maxFils = Math.max(1, ...bars.map((bar) => bar.fils));

  return (
    <View accessible role="img" aria-label={t('wallet.chart')}>
      <View className="h-14 flex-row items-end gap-[3px]">
        {bars.map(({ fils, isToday }, index) => (
          <View
            key={index}
            style={{ height: `${(100 * fils) / maxFils}%` }}
            className={mergeClasses(
              'min-h-1 flex-1 rounded-full',
              fils > 0 ? 'bg-primary' : 'bg-surface-variant',
              fils > 0 && !isToday && 'opacity-50',
            )}
          />
        ))}
      </View>
      <View className="flex-row justify-between">
        {[1, Math.ceil(dayCount / 2), dayCount].map((dayNumber) => (
          <Text key={dayNumber} variant="caption">
            {dayNumber}
          </Text>
        ))}
      </View>
    </View>
  );
}
