import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconIllustration } from './illustrations/IconIllustration';
import { MessageView } from './MessageView';

type Props = { icon: IconName; tone?: Tone; title: string; message: string; action?: ButtonProps };

export function EmptyView({ icon, tone, title, message, action }: Props): ReactNode {
  return (
    <View className="px-4 pb-3 pt-8">
      <MessageView
        illustration={<IconIllustration icon={icon} tone={tone} />}
        title={title}
        message={message}
      >
        {action && <Button {...action} />}
      </MessageView>
    </View>
  );
}

export function NoResultsView({ searchTerm }: { searchTerm: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="search"
      title={t('common.noResults')}
      message={t('common.noResultsMessage', { searchTerm })}
    />
  );
}
