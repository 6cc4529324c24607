export const EXPORT_DIRECTORY = 'temporary/archive/export';
export const PICKED_ARCHIVE_PATH = 'temporary/archive/picked.zip';

/** iOS chooses some image decoders by `extension`. */
export function getExtractedPhotoPath(extension) {
  return `temporary/archive/photo.${extension}`;
}
