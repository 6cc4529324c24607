import { fitWithinSide } from '../../src/shared/lib/imageSize';

export const imageProcessor = {
  async encodeJpeg(sourceUri, { maxSide, quality }) {
    const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
    const { width, height } = fitWithinSide(bitmap, maxSide);
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    // toBlob() waits for idle time, which delays each image by seconds on a busy page.
    const response = await fetch(canvas.toDataURL('image/jpeg', quality));
    return { bytes: new Uint8Array(await response.arrayBuffer()), width, height };
  },
};
