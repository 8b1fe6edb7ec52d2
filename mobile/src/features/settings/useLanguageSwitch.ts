import { useTranslation } from 'react-i18next';
import type { Language } from '@/api/generated';
import { requestConfirmation } from '@/components/sheet/confirmation';
import { useAction } from '@/hooks/useAction';
import { getLanguage } from '@/i18n/i18n';
import { useServices } from '@/services/services';
import { reloadInLanguage } from './reloadInLanguage';

/** Returns a function that asks before it reloads the app in another language. */
export function useLanguageSwitch(): (language: Language) => void {
  const { t } = useTranslation();
  const { layoutDirection } = useServices();

  const action = useAction((language: Language) => reloadInLanguage(layoutDirection, language));

  return (language) => {
    if (language === getLanguage()) return;
    requestConfirmation({
      icon: 'language-outline',
      title: t('settings.reloadTitle', { language: t(`settings.languages.${language}`) }),
      message: t('settings.reloadMessage'),
      confirmLabel: t('settings.reload'),
      onConfirm: () => action.mutate(language),
    });
  };
}
