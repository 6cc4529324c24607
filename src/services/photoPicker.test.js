import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photoPicker';

const mockFiles = new Set();

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((uri) => ({ exists: mockFiles.has(uri), delete: () => mockFiles.delete(uri) })),
  Directory: jest.fn((...segments) => {
    const uris = [...mockFiles].filter((uri) => uri.startsWith(`${segments.join('/')}/`));
    return { exists: uris.length > 0, list: () => uris.map((uri) => ({ uri })) };
  }),
}));

const COPY_URI = 'file:///cache/ImagePicker/1.jpg';
const PICKED_RESULT = { canceled: false, assets: [{ uri: COPY_URI }] };

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('returns the photo that the camera took', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);

  expect(await photoPicker.takePhoto()).toEqual({ isDenied: false, uris: [COPY_URI] });
});

test('does not open the camera without its permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toEqual({ isDenied: true, uris: [] });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('reports a permission that the module itself was refused as a denial', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await photoPicker.takePhoto()).toEqual({ isDenied: true, uris: [] });
});

test('passes on any other failure', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));

  await expect(photoPicker.pickPhotos(1)).rejects.toThrow('Failed to read picked image');
});

test('asks the library for an ordered selection of images, up to the limit', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  expect(await photoPicker.pickPhotos(7)).toEqual({ isDenied: false, uris: [COPY_URI] });
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 1,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 7,
  });
});

test('returns no URI on cancellation', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(30)).toEqual({ isDenied: false, uris: [] });
});

test.each([
  ['a result', PICKED_RESULT, [COPY_URI]],
  ['no result', null, []],
  ['an error result', { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }, []],
])('converts %s of a destroyed activity to URIs', async (_, pendingResult, expectedUris) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await photoPicker.getPendingUris()).toEqual(expectedUris);
});

test('lists only the files in the picker’s cache directory', async () => {
  mockFiles.add(COPY_URI).add('file:///cache/temporary/export.zip');

  expect(await photoPicker.listTemporaryCopies()).toEqual([COPY_URI]);
});

test('deletes a temporary copy', async () => {
  mockFiles.add(COPY_URI);

  await photoPicker.deleteTemporaryCopy(COPY_URI);

  expect(mockFiles.size).toBe(0);
});

test('never deletes an original behind a content URI', async () => {
  mockFiles.add('content://media/1');

  await photoPicker.deleteTemporaryCopy('content://media/1');

  expect(mockFiles.size).toBe(1);
});
