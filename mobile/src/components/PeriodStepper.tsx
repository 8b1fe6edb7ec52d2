import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STEP_BUTTON_CLASSES = 'h-touch w-touch items-center justify-center';

type Props = { label: string; isLatest: boolean; onStep: (step: -1 | 1) => void };

export function PeriodStepper({ label, isLatest, onStep }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-between rounded-full bg-surface-variant">
      <Touchable
        aria-label={t('time.earlier')}
        onPress={() => onStep(-1)}
        className={STEP_BUTTON_CLASSES}
      >
        <Icon name="chevron-back" size={16} color="neutral-text" />
      </Touchable>
      <Text aria-live="polite" variant="overline" color="neutral-text" className="-mx-2">
        {label}
      </Text>
      <Touchable
        aria-label={t('time.later')}
        disabled={isLatest}
        onPress={() => onStep(1)}
        className={STEP_BUTTON_CLASSES}
      >
        <Icon
          name="chevron-forward"
          size={16}
          color={isLatest ? 'border-strong' : 'neutral-text'}
        />
      </Touchable>
    </View>
  );
}
