import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { EXPORT_DIRECTORY_NAME } from './localFiles';

export type Sharing = {
  shareText: (message: string) => Promise<void>;
  shareCsvFile: (fileName: string, content: string) => Promise<void>;
};

export const nativeSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareCsvFile(fileName, content) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    // As bytes, so that no native string conversion drops the byte order mark.
    file.write(new TextEncoder().encode(content));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
