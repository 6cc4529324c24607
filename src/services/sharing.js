import { shareAsync } from 'expo-sharing';

const UNIFORM_TYPE_IDENTIFIERS = {
  'image/jpeg': 'public.jpeg',
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
};

export const sharing = {
  /** Opens the share sheet for a local file, and resolves when the sheet closes. */
  shareFile: (uri, mimeType) =>
    shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
};
