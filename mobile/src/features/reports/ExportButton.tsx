import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { exportOrders, exportStatement } from '@/api/generated';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { getLanguage } from '@/i18n/i18n';
import { useServices } from '@/services/services';
import { formatMonth } from '@/utils/kuwaitTime';

const EXPORTS = [
  { name: 'orders', icon: 'cube-outline', fetchCsv: exportOrders },
  { name: 'statement', icon: 'wallet-outline', fetchCsv: exportStatement },
] as const;

/** Excel needs the mark to read Arabic, and decoding a response as text can remove it. */
function restoreByteOrderMark(text: string): string {
  return text.replace(/^\ufeff?/, '\ufeff');
}

export function ExportButton({ month }: { month: string }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const sheet = useDisclosure();
  const exporting = useAction(async ({ name, fetchCsv }: (typeof EXPORTS)[number]) => {
    const text = await fetchCsv({ month, language: getLanguage() });
    await sharing.shareCsvFile(`tarish-${name}-${month}.csv`, restoreByteOrderMark(text));
  });

  return (
    <>
      <IconButton icon="download-outline" label={t('reports.export')} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet
          title={t('reports.exportTitle', { month: formatMonth(month) })}
          onClose={sheet.close}
        >
          <Text variant="secondary" className="-mt-2">
            {t('reports.exportHint')}
          </Text>
          {EXPORTS.map((item) => (
            <Button
              key={item.name}
              label={t(`reports.exports.${item.name}`)}
              icon={item.icon}
              variant="tonal"
              isBusy={exporting.isPending && exporting.variables === item}
              onPress={() => exporting.mutate(item)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
