import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { mergeClasses } from '@/utils/mergeClasses';

export const CARD_CLASSES = 'rounded-card border border-border bg-surface p-4';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={mergeClasses(CARD_CLASSES, className)} {...props} />;
}
