// A JPEG APP1 segment: Orientation 6 (rotate 90° clockwise), and a GPS latitude of 35° 42' 57" N.
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0064 457869660000 4d4d002a00000008',
    '0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000',
    '0002 0001 0002 00000002 4e000000 0002 0005 00000003 00000044 00000000',
    '00000023 00000001 0000002a 00000001 00000039 00000001',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** Returns a geotagged portrait photo, stored sideways in 3000 × 2000 pixels. Its top half is red. */
async function createCameraJpeg(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 2000 });
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.fillStyle = 'red';
    context.fillRect(0, 0, 1500, 2000);
    return canvas.toDataURL('image/jpeg');
  });
  const bytes = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([bytes.subarray(0, 2), EXIF_SEGMENT, bytes.subarray(2)]);
  return { name: 'camera.jpg', mimeType: 'image/jpeg', buffer };
}

/** Decodes the stored file of `photoId`. `redCorners` names the corners that are red. */
function inspectStoredPhoto(page, photoId) {
  return page.evaluate(async (id) => {
    const bytes = await window.koyomi.services.fileStorage.readBytes(`photos/${id}.jpg`);
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d', {
      willReadFrequently: true,
    });
    context.drawImage(bitmap, 0, 0);
    const corners = { topLeft: [0, 0], topRight: [width - 1, 0], bottomLeft: [0, height - 1] };
    return {
      width,
      height,
      hasExif: new TextDecoder('latin1').decode(bytes).includes('Exif\0\0'),
      redCorners: Object.keys(corners).filter(
        (name) => context.getImageData(...corners[name], 1, 1).data[0] > 200,
      ),
    };
  }, photoId);
}

module.exports = { createCameraJpeg, inspectStoredPhoto };
