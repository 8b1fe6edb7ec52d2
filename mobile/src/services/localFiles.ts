import { Directory, Paths } from 'expo-file-system';

type LocalFile = { uri: string; name: string; type: string };

export type LocalFiles = {
  /** Converts a file to what FormData takes as a file part. */
  createUploadPart: (file: LocalFile) => Promise<Blob>;
  /** Deletes the app's copies of photos, imports and exports. */
  deleteCachedFiles: () => Promise<void>;
};

export const EXPORT_DIRECTORY_NAME = 'Exports';
// Each of these Expo modules keeps its output in a cache directory of its own name.
const MODULE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

export const nativeLocalFiles: LocalFiles = {
  // React Native uploads a plain { uri, name, type }, and cannot send a real Blob in a form.
  // eslint-disable-next-line @typescript-eslint/consistent-type-assertions -- The generated client types the part as Blob.
  createUploadPart: async (file) => file as LocalFile & Blob,

  async deleteCachedFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
