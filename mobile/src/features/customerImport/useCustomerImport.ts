import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { importCustomers, previewCustomerImport, type CustomerImportResult } from '@/api/generated';
import { showFailureToast } from '@/components/toasts';
import { refreshCustomers } from '@/features/customers/customerQueries';
import { useAction } from '@/hooks/useAction';
import { useCloseWithToast } from '@/hooks/useCloseWithToast';
import { useServices } from '@/services/services';

const MAX_FILE_BYTES = 10_000_000;

export type ImportPreview = { fileName: string; file: Blob; result: CustomerImportResult };

type CustomerImport = {
  preview: ImportPreview | undefined;
  chooseFile: () => void;
  isReading: boolean;
  confirmImport: (preview: ImportPreview) => void;
  isImporting: boolean;
};

export function useCustomerImport(): CustomerImport {
  const { t } = useTranslation();
  const { createUploadPart } = useServices().localFiles;
  const closeWithToast = useCloseWithToast();
  const [preview, setPreview] = useState<ImportPreview>();

  const reading = useAction(async () => {
    // No type filter: Android's file providers report a CSV file under many media types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return;
    if (asset.size && asset.size > MAX_FILE_BYTES)
      return showFailureToast(t('fieldErrors.file_too_large'));
    const file = await createUploadPart({
      uri: asset.uri,
      name: asset.name,
      type: 'application/octet-stream',
    });
    setPreview({ fileName: asset.name, file, result: await previewCustomerImport({ file }) });
  });

  const importing = useAction(async ({ file }: ImportPreview) => {
    const result = await importCustomers({ file }).finally(refreshCustomers);
    closeWithToast(t('customerImport.imported', { count: result.new_count }));
  });

  return {
    preview,
    chooseFile: reading.mutate,
    isReading: reading.isPending,
    confirmImport: importing.mutate,
    isImporting: importing.isPending,
  };
}
