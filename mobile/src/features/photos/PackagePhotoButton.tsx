import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { InputButton } from '@/components/form/InputButton';
import { Touchable } from '@/components/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';
import { PhotoSourceSheet } from './PhotoSourceSheet';

type Props = { uri: string | null; onChange: (uri: string | null) => void };

/** The camera button inside the package field, which becomes a thumbnail of the photo. */
export function PackagePhotoButton({ uri, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      {uri ? (
        <Touchable aria-label={t('photos.change')} onPress={sheet.open} className="-me-2.5">
          <Image aria-hidden source={{ uri }} className="h-touch w-touch rounded-xl" />
        </Touchable>
      ) : (
        <InputButton icon="camera-outline" label={t('photos.add')} onPress={sheet.open} />
      )}
      {sheet.isOpen && (
        <PhotoSourceSheet
          onPick={onChange}
          onRemove={uri ? () => onChange(null) : undefined}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
