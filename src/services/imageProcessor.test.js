import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from './imageProcessor';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ENCODING = { maxSide: 2048, quality: 0.85 };

function mockImage(sourceSize) {
  const release = jest.fn();
  const outputFile = { bytes: async () => Uint8Array.of(1), delete: jest.fn() };
  let size = sourceSize;
  const context = {
    release,
    resize(nextSize) {
      size = nextSize;
      return context;
    },
    renderAsync: jest.fn(async () => ({
      ...size,
      release,
      saveAsync: async () => ({ uri: 'file:///cache/output.jpg', ...size }),
    })),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  File.mockReturnValue(outputFile);
  return { context, release, outputFile };
}

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [640, 480, 640, 480],
  [9000, 1, 2048, 1],
])('encodes %i × %i as %i × %i', async (width, height, expectedWidth, expectedHeight) => {
  mockImage({ width, height });

  expect(await imageProcessor.encodeJpeg('file:///a.heic', ENCODING)).toEqual({
    bytes: Uint8Array.of(1),
    width: expectedWidth,
    height: expectedHeight,
  });
});

test('frees both images, the context and the output file', async () => {
  const { release, outputFile } = mockImage({ width: 640, height: 480 });

  await imageProcessor.encodeJpeg('file:///a.heic', ENCODING);

  expect(release).toHaveBeenCalledTimes(3);
  expect(outputFile.delete).toHaveBeenCalled();
});

test('frees the context of an unreadable image', async () => {
  const { context, release } = mockImage();
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(imageProcessor.encodeJpeg('file:///a.heic', ENCODING)).rejects.toThrow(
    'Could not load',
  );

  expect(release).toHaveBeenCalledTimes(1);
});
