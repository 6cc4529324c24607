import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

const DENIED_RESULT = { isDenied: true, uris: [] };
// Quality 1 copies the file without decoding it, so one damaged image cannot fail the selection.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

function getUris(pickerResult) {
  return pickerResult?.assets?.map((asset) => asset.uri) ?? [];
}

async function launchPicker(launch, options) {
  try {
    return { isDenied: false, uris: getUris(await launch({ ...PICKER_OPTIONS, ...options })) };
  } catch (error) {
    // Before Android 10, the module itself also requests the storage permission.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return DENIED_RESULT;
    throw error;
  }
}

/**
 * `takePhoto` and `pickPhotos` resolve to `{isDenied, uris}`; `uris` is empty on cancellation.
 * Each URI names a temporary copy that still has its location metadata.
 */
export const photoPicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? launchPicker(ImagePicker.launchCameraAsync) : DENIED_RESULT;
  },

  // The system picker grants access to the selection, so the whole library is never requested.
  pickPhotos: (selectionLimit) =>
    launchPicker(ImagePicker.launchImageLibraryAsync, {
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    }),

  /** Returns, once, the result of a picker that was open when Android destroyed the activity. */
  getPendingUris: async () => getUris(await ImagePicker.getPendingResultAsync()),

  async listTemporaryCopies() {
    const directory = new Directory(Paths.cache, 'ImagePicker');
    return directory.exists ? directory.list().map((file) => file.uri) : [];
  },

  async deleteTemporaryCopy(uri) {
    // For an unknown media type, Android returns the content:// URI of the user's original.
    if (!uri.startsWith('file://')) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
