import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { importCustomers, previewCustomerImport, type CustomerImportResult } from '@/api/generated';
import { hasErrorCode } from '@/api/RequestError';
import { refreshCustomers } from '@/features/customers/customerQueries';
import { useAction } from '@/hooks/useAction';
import { useCloseWithToast } from '@/hooks/useCloseWithToast';
import { useServices } from '@/services/services';

const MAX_FILE_BYTES = 10_000_000;

export type ImportPreview = { fileName: string; file: Blob; result: CustomerImportResult };

/** The outcome for the file that was chosen last. At most one of the two is set. */
type FileOutcome = { preview?: ImportPreview; refusal?: { fileName: string; code: string } };

type CustomerImport = FileOutcome & {
  chooseFile: () => void;
  isReading: boolean;
  confirmImport: (preview: ImportPreview) => void;
  isImporting: boolean;
};

export function useCustomerImport(): CustomerImport {
  const { t } = useTranslation();
  const { createUploadPart } = useServices().localFiles;
  const closeWithToast = useCloseWithToast();
  const [outcome, setOutcome] = useState<FileOutcome>({});

  async function previewFile({ uri, name, size = 0 }: DocumentPickerAsset): Promise<FileOutcome> {
    if (size > MAX_FILE_BYTES) return { refusal: { fileName: name, code: 'file_too_large' } };
    const file = await createUploadPart({ uri, name, type: 'application/octet-stream' });
    try {
      return { preview: { fileName: name, file, result: await previewCustomerImport({ file }) } };
    } catch (error) {
      if (!hasErrorCode(error, 'validation_failed') || !error.fields.file) throw error;
      return { refusal: { fileName: name, code: error.fields.file } };
    }
  }

  const reading = useAction(async () => {
    // No type filter: Android's file providers report a CSV file under many media types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (asset) setOutcome(await previewFile(asset));
  });

  const importing = useAction(async ({ file }: ImportPreview) => {
    const result = await importCustomers({ file }).finally(refreshCustomers);
    closeWithToast(t('customerImport.imported', { count: result.new_count }));
  });

  return {
    ...outcome,
    chooseFile: reading.mutate,
    isReading: reading.isPending,
    confirmImport: importing.mutate,
    isImporting: importing.isPending,
  };
}
