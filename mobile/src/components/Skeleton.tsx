import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { mergeClasses } from '@/utils/mergeClasses';
import { RowGroup } from './RowGroup';

const PULSE_DURATION_MS = 800;

/** Pulses placeholder shapes, and tells a screen reader that content is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

export function SkeletonBar({ className }: { className: string }): ReactNode {
  return <View className={mergeClasses('h-3 rounded-full bg-surface-variant', className)} />;
}

export function RowsSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 py-3">
            <SkeletonBar className="h-10 w-10 rounded-xl" />
            <View className="flex-1 gap-2.5">
              <SkeletonBar className="w-2/5" />
              <SkeletonBar className="h-2.5 w-3/4" />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
