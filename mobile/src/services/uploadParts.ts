export type LocalFile = { uri: string; name: string; type: string };

/** Converts a file to what FormData takes as a file part. */
export type CreateUploadPart = (file: LocalFile) => Promise<Blob>;

/** React Native uploads a plain { uri, name, type }, and cannot send a real Blob in a form. */
export const createNativeUploadPart: CreateUploadPart = async (file) =>
  // eslint-disable-next-line @typescript-eslint/consistent-type-assertions -- The generated client types the part as Blob.
  file as LocalFile & Blob;
