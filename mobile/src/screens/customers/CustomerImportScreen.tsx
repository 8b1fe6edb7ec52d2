import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { StackScreen } from '@/components/layout/StackScreen';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { ImportPreviewList } from '@/features/customerImport/ImportPreviewList';
import { useCustomerImport } from '@/features/customerImport/useCustomerImport';
import { translateFieldError } from '@/i18n/errorMessages';
import { joinParts } from '@/i18n/i18n';

export function CustomerImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { preview, refusal, chooseFile, isReading, confirmImport, isImporting } =
    useCustomerImport();
  return (
    <StackScreen title={t('customerImport.title')}>
      {preview ? (
        <ImportPreviewList preview={preview} />
      ) : (
        <ScreenBody>
          <EmptyView
            icon="document-text"
            title={t('customerImport.introTitle')}
            message={t('customerImport.introMessage')}
          />
          <RowGroup title={t('customerImport.columns')}>
            <ListRow
              icon="person-outline"
              title={t('customerImport.contactColumns')}
              subtitle={t('customerImport.contactColumnsHint')}
            />
            <ListRow
              icon="location-outline"
              tone="accent"
              title={t('customerImport.addressColumns')}
              subtitle={t('customerImport.addressColumnsHint')}
            />
          </RowGroup>
        </ScreenBody>
      )}
      <ScreenFooter>
        {refusal && (
          <Banner
            tone="danger"
            message={joinParts([refusal.fileName, translateFieldError(refusal.code)])}
          />
        )}
        {preview && preview.result.new_count > 0 && (
          <Button
            label={t('customerImport.confirm', { count: preview.result.new_count })}
            isBusy={isImporting}
            onPress={() => confirmImport(preview)}
          />
        )}
        <Button
          label={preview ? t('customerImport.chooseAnother') : t('customerImport.choose')}
          icon="document-attach-outline"
          variant={preview ? 'tonal' : 'primary'}
          isBusy={isReading}
          onPress={chooseFile}
        />
      </ScreenFooter>
    </StackScreen>
  );
}
