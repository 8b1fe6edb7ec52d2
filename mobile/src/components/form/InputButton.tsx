import type { ReactNode } from 'react';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

type Props = { icon: IconName; label: string; onPress: () => void };

/** A button at the end of an input box. */
export function InputButton({ icon, label, onPress }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="-me-3 h-touch w-touch items-center justify-center"
    >
      <Icon name={icon} color="foreground-muted" />
    </Touchable>
  );
}
