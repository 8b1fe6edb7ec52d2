import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export type LayoutDirection = {
  /** Constant until the app reloads. */
  isRTL: boolean;
  reloadInDirection: (isRTL: boolean) => Promise<void>;
};

export const nativeLayoutDirection: LayoutDirection = {
  isRTL: I18nManager.isRTL,
  async reloadInDirection(isRTL) {
    // allowRTL(false) keeps English left-to-right on a phone that is set to Arabic.
    I18nManager.allowRTL(isRTL);
    I18nManager.forceRTL(isRTL);
    await reloadAppAsync();
  },
};
