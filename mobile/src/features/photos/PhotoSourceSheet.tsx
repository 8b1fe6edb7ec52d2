import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/sheet/ActionSheet';
import { useAction } from '@/hooks/useAction';
import { choosePhoto, takePhoto } from './pickPhoto';

type Props = { onPick: (uri: string) => void; onRemove?: () => void; onClose: () => void };

export function PhotoSourceSheet({ onPick, onRemove, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const picking = useAction(async (pickPhoto: () => Promise<string | null>) => {
    const uri = await pickPhoto();
    if (uri) onPick(uri);
  });
  return (
    <ActionSheet
      title={t('photos.kinds.package_photo')}
      onClose={onClose}
      actions={[
        {
          label: t('photos.take'),
          icon: 'camera-outline',
          variant: 'primary',
          onPress: () => picking.mutate(takePhoto),
        },
        {
          label: t('photos.choose'),
          icon: 'images-outline',
          onPress: () => picking.mutate(choosePhoto),
        },
        onRemove !== undefined && {
          label: t('photos.remove'),
          icon: 'trash-outline',
          variant: 'danger',
          onPress: onRemove,
        },
      ]}
    />
  );
}
