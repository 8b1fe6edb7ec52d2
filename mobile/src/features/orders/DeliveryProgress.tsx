import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { OrderStatus } from '@/api/generated';
import { usePalette } from '@/theme/colors';
import { DELIVERY_STEPS } from './orderStatus';

function ProgressSegment({ isFilled }: { isFilled: boolean }): ReactNode {
  const backgroundColor = usePalette().primary;
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(isFilled ? '100%' : '0%') }));
  return (
    <View className="h-1 flex-1 flex-row overflow-hidden rounded-full bg-surface-variant">
      <Animated.View style={[{ backgroundColor }, fillStyle]} />
    </View>
  );
}

export function DeliveryProgress({ status }: { status: OrderStatus }): ReactNode {
  const currentIndex = DELIVERY_STEPS.indexOf(status);
  return (
    <View className="flex-row gap-1 pt-1">
      {DELIVERY_STEPS.map((step, index) => (
        <ProgressSegment key={step} isFilled={index <= currentIndex} />
      ))}
    </View>
  );
}
