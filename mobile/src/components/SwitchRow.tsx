import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { usePalette } from '@/theme/colors';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...rowProps }: Props): ReactNode {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          thumbColor={palette['on-primary']}
          trackColor={{ false: palette['border-strong'], true: palette.primary }}
        />
      }
    />
  );
}
