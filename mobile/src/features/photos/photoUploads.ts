import { create } from 'zustand';
import { attachImage } from '@/api/generated';
import { showFailureToast } from '@/components/toasts';
import { refreshOrderDetail } from '@/features/orders/orderQueries';
import { translateError } from '@/i18n/errorMessages';
import { i18n, joinParts } from '@/i18n/i18n';
import type { Services } from '@/services/services';

type PhotoUpload = { uri: string; hasFailed: boolean };

/** The package photos that the server does not have yet, by order id. */
export const usePhotoUploads = create<Record<string, PhotoUpload | undefined>>(() => ({}));

/** Never throws: a failed photo stays in usePhotoUploads until the user retries it. */
export async function uploadPackagePhoto(
  services: Services,
  orderId: string,
  uri: string,
): Promise<void> {
  usePhotoUploads.setState({ [orderId]: { uri, hasFailed: false } });
  try {
    const file = await services.localFiles.createUploadPart({
      uri,
      name: 'package.jpg',
      type: 'image/jpeg',
    });
    await attachImage(orderId, 'package_photo', { file });
    await refreshOrderDetail(orderId);
    usePhotoUploads.setState({ [orderId]: undefined });
  } catch (error) {
    usePhotoUploads.setState({ [orderId]: { uri, hasFailed: true } });
    showFailureToast(joinParts([i18n.t('photos.uploadFailed'), translateError(error)]));
  }
}
