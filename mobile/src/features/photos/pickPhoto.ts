import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { requestConfirmation } from '@/components/sheet/confirmation';
import { i18n } from '@/i18n/i18n';

const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.75;

/** Returns the URI of a resized JPEG, or null if the user cancelled. */
async function resizePickedPhoto({ assets }: ImagePickerResult): Promise<string | null> {
  const asset = assets?.[0];
  if (!asset) return null;
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_SIDE_PIXELS) {
    context.resize(
      asset.width > asset.height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS },
    );
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

export async function choosePhoto(): Promise<string | null> {
  return resizePickedPhoto(await launchImageLibraryAsync());
}

export async function takePhoto(): Promise<string | null> {
  const { granted } = await requestCameraPermissionsAsync();
  if (granted) return resizePickedPhoto(await launchCameraAsync());
  requestConfirmation({
    icon: 'camera-outline',
    title: i18n.t('photos.cameraDenied'),
    message: i18n.t('photos.cameraDeniedMessage'),
    confirmLabel: i18n.t('common.openSettings'),
    onConfirm: openSettings,
  });
  return null;
}
