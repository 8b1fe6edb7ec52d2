import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type Props = Omit<PressableProps, 'style'> & { style?: ViewStyle };

/** The base of every control: it dims and shrinks while pressed. */
export function Touchable({ style, onPress, ...props }: Props): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const pressedScale = useReducedMotion() ? 1 : 0.98;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={isPressed ? { ...style, opacity: 0.75, transform: [{ scale: pressedScale }] } : style}
      {...props}
    />
  );
}
