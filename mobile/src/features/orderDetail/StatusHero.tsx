import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { OrderDetail } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { isActiveStatus, STATUS_TRAITS } from '@/features/orders/orderStatus';
import { useNow } from '@/hooks/useNow';
import { usePalette } from '@/theme/colors';
import { describeStatus, getStatusHeadline } from './statusText';

const PULSE_DURATION_MS = 1_800;
const CLOCK_INTERVAL_MS = 1_000;

function BroadcastPulse(): ReactNode {
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: 0.4 * (1 - progress.get()),
    transform: [{ scale: 0.5 + progress.get() / 2 }],
  }));
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <View className="flex-1 rounded-full bg-primary" />
    </Animated.View>
  );
}

function StatusDescription({ order }: { order: OrderDetail }): ReactNode {
  const now = useNow(CLOCK_INTERVAL_MS);
  return (
    <Text variant="secondary" className="text-center">
      {describeStatus(order, now)}
    </Text>
  );
}

export function StatusHero({ order }: { order: OrderDetail }): ReactNode {
  const palette = usePalette();
  const { icon, tone } = STATUS_TRAITS[order.status];
  const isActive = isActiveStatus(order.status);
  const fill = { backgroundColor: isActive ? palette.primary : palette[`${tone}-text`] };
  return (
    <View className="items-center px-2">
      <View className="mb-2.5 h-[136px] w-[136px] items-center justify-center">
        <View style={fill} className="absolute inset-0 rounded-full opacity-10" />
        <View style={fill} className="absolute inset-[18px] rounded-full opacity-15" />
        {order.status === 'broadcast' && <BroadcastPulse />}
        <View style={fill} className="h-[68px] w-[68px] items-center justify-center rounded-full">
          <Icon name={icon} size={34} color={isActive ? 'on-primary' : 'surface'} />
        </View>
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {getStatusHeadline(order)}
      </Text>
      <StatusDescription order={order} />
    </View>
  );
}
