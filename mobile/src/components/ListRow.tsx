import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'min-h-field flex-row items-center gap-3 py-2.5';

type Props = {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A pressable row shows a chevron unless this is set. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Shown under the subtitle. */
  children?: ReactNode;
};

export function ListRow(props: Props): ReactNode {
  const { title, subtitle, icon, tone, leading, trailing, onPress, children } = props;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={ROW_CLASSES}>
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={16} color="foreground-muted" />}
    </Touchable>
  );
}
