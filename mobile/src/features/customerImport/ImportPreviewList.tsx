import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CustomerImportResult } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { LabeledValue } from '@/components/LabeledValue';
import { ListRow } from '@/components/ListRow';
import { RowGroup, RowSegment } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { CustomerRow } from '@/features/customers/CustomerRow';
import { translateFieldError } from '@/i18n/errorMessages';
import { joinParts } from '@/i18n/i18n';
import { GUTTER } from '@/theme/metrics';
import type { ImportPreview } from './useCustomerImport';

const COUNTS = [
  { name: 'new_count', color: 'success-text' },
  { name: 'existing_count', color: 'foreground' },
  { name: 'rejected_count', color: 'danger-text' },
] as const;

function RejectedRowView({
  row,
}: {
  row: CustomerImportResult['rejected_rows'][number];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="danger"
      title={joinParts([t('customerImport.row', { number: row.row_number }), row.name])}
    >
      {Object.entries(row.fields).map(([name, code]) => (
        <Text key={name} variant="caption">
          {joinParts(
            [
              t([`customerImport.fields.${name}`, `addresses.${name}`], { defaultValue: '' }),
              translateFieldError(code),
            ],
            ': ',
          )}
        </Text>
      ))}
    </ListRow>
  );
}

function ImportTotals({ fileName, result }: ImportPreview): ReactNode {
  const { t } = useTranslation();
  const listedCount = result.rejected_rows.length;
  return (
    <View className="gap-3 pb-2">
      <Card className="gap-1 pt-1.5">
        <ListRow icon="document-text-outline" title={fileName} />
        <View className="flex-row gap-2">
          {COUNTS.map(({ name, color }) => (
            <LabeledValue
              key={name}
              label={t(`customerImport.counts.${name}`)}
              className="flex-1 justify-between"
            >
              <Text variant="heading" color={result[name] > 0 ? color : 'foreground-muted'}>
                {result[name]}
              </Text>
            </LabeledValue>
          ))}
        </View>
      </Card>
      {result.ignored_columns.length > 0 && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          message={t('customerImport.ignoredColumns', {
            columns: joinParts(result.ignored_columns, t('common.comma')),
          })}
        />
      )}
      {result.new_count > 0 && (
        <RowGroup title={t('customerImport.firstCustomers')}>
          {result.new_customers.map((customer) => (
            <CustomerRow key={customer.phone} customer={customer} />
          ))}
        </RowGroup>
      )}
      {listedCount > 0 && (
        <SectionTitle
          title={
            listedCount < result.rejected_count
              ? t('customerImport.firstSkippedRows', { number: listedCount })
              : t('customerImport.skippedRows')
          }
        />
      )}
    </View>
  );
}

export function ImportPreviewList({ preview }: { preview: ImportPreview }): ReactNode {
  const rows = preview.result.rejected_rows;
  return (
    <FlashList
      data={rows}
      ListHeaderComponent={<ImportTotals {...preview} />}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
      renderItem={({ item, index }) => (
        <RowSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <RejectedRowView row={item} />
        </RowSegment>
      )}
    />
  );
}
