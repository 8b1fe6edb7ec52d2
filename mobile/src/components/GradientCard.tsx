import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '@/theme/colors';
import { mergeClasses } from '@/utils/mergeClasses';

export function GradientCard({ className, children }: ViewProps): ReactNode {
  const palette = usePalette();
  return (
    <View className={mergeClasses('overflow-hidden rounded-card bg-primary', className)}>
      <LinearGradient
        colors={[palette['card-gradient-start'], palette['card-gradient-end']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
