import { getStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseOrder, type ParsedOrder } from '@/api/generated';
import { Button } from '@/components/Button';
import { showFailureToast } from '@/components/toasts';
import { useAction } from '@/hooks/useAction';

export function PasteButton({ onParsed }: { onParsed: (order: ParsedOrder) => void }): ReactNode {
  const { t } = useTranslation();
  const pasting = useAction(async () => {
    const text = (await getStringAsync()).trim();
    if (text) onParsed(await parseOrder({ message_text: text }));
    else showFailureToast(t('newOrder.emptyClipboard'));
  });
  return (
    <Button
      label={t('newOrder.paste')}
      icon="clipboard-outline"
      variant="tonal"
      shape="compact"
      isBusy={pasting.isPending}
      onPress={pasting.mutate}
      className="px-3"
    />
  );
}
