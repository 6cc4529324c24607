import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

// Android's providers report a ZIP file under the type that its sender declared.
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

export const documentPicker = {
  /** Copies the ZIP file that the user picks to `destinationUri`. Returns `{name}`, or null. */
  async pickArchive(destinationUri) {
    // On Android the module's own copy runs on the main thread, which gigabytes would freeze.
    const { canceled, assets } = await getDocumentAsync({
      type: ZIP_MIME_TYPES,
      copyToCacheDirectory: false,
    });
    if (canceled) return null;

    const [{ uri, name }] = assets;
    const destination = new File(destinationUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    // iOS returns a copy that the app owns. Android returns the user's own document.
    if (Platform.OS === 'ios') await new File(uri).move(destination, { overwrite: true });
    else await new File(uri).copy(destination, { overwrite: true });
    return { name };
  },
};
