import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fitWithinSide } from '../shared/lib/imageSize';

export const imageProcessor = {
  /**
   * Decodes the image, which applies its EXIF orientation, and encodes only its pixels, which drops
   * location metadata. Returns `{bytes, width, height}`.
   */
  async encodeJpeg(sourceUri, { maxSide, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    let sourceImage;
    let resizedImage;
    try {
      sourceImage = await context.renderAsync();
      resizedImage = await context.resize(fitWithinSide(sourceImage, maxSide)).renderAsync();
      const { uri, width, height } = await resizedImage.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      const outputFile = new File(uri);
      const bytes = await outputFile.bytes();
      outputFile.delete();
      return { bytes, width, height };
    } finally {
      // A decoded 12-megapixel image holds 48 MB of native memory until it is released.
      resizedImage?.release();
      sourceImage?.release();
      context.release();
    }
  },
};
