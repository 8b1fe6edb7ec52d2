import type { Language } from '@/api/generated';
import type { LayoutDirection } from '@/services/layoutDirection';
import { resolveLanguage, useDeviceSettings } from '@/store/deviceSettings';

export async function reloadInLanguage(
  layoutDirection: LayoutDirection,
  language: Language,
): Promise<void> {
  // A persisted store's setState resolves when the write to storage has finished.
  await useDeviceSettings.setState({ language });
  await layoutDirection.reloadInDirection(language === 'ar');
}

/**
 * Android can start left-to-right on a phone that is set to Arabic. This reloads only while no
 * language is stored, so it cannot loop on a host that resets the direction.
 */
export async function adoptPhoneDirection(layoutDirection: LayoutDirection): Promise<void> {
  const language = resolveLanguage();
  const isMismatched = layoutDirection.isRTL !== (language === 'ar');
  if (isMismatched && useDeviceSettings.getState().language === null) {
    await reloadInLanguage(layoutDirection, language);
  }
}
