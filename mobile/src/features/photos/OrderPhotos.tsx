import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import type { OrderDetail } from '@/api/generated';
import { LinkButton } from '@/components/LinkButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { isActiveStatus } from '@/features/orders/orderStatus';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/services/services';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoTile } from './PhotoTile';
import { uploadPackagePhoto, usePhotoUploads } from './photoUploads';

export function OrderPhotos({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const sheet = useDisclosure();
  const upload = usePhotoUploads((uploads) => uploads[order.id]);
  const hasPackagePhoto = order.attachments.some(({ kind }) => kind === 'package_photo');
  const uploadPhoto = (uri: string): void => void uploadPackagePhoto(services, order.id, uri);

  return (
    <>
      {order.attachments.length > 0 && (
        <View className="flex-row gap-2">
          {order.attachments.map((attachment) => (
            <PhotoTile key={attachment.id} orderId={order.id} attachment={attachment} />
          ))}
        </View>
      )}
      {upload && (
        <RowGroup>
          <ListRow
            leading={
              <Image aria-hidden source={{ uri: upload.uri }} className="h-10 w-10 rounded-xl" />
            }
            title={upload.hasFailed ? t('photos.uploadFailed') : t('photos.uploading')}
            subtitle={t('photos.orderUnaffected')}
            trailing={
              upload.hasFailed && (
                <LinkButton label={t('common.retry')} onPress={() => uploadPhoto(upload.uri)} />
              )
            }
          />
        </RowGroup>
      )}
      {!upload && !hasPackagePhoto && isActiveStatus(order.status) && (
        <RowGroup>
          <ListRow
            icon="camera-outline"
            tone="neutral"
            title={t('photos.add')}
            onPress={sheet.open}
          />
        </RowGroup>
      )}
      {sheet.isOpen && <PhotoSourceSheet onPick={uploadPhoto} onClose={sheet.close} />}
    </>
  );
}
