import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { documentPicker } from './documentPicker';

const DESTINATION_URI = 'file:///cache/picked.zip';
const mockOperations = [];

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    parentDirectory = { create: () => mockOperations.push(['createParent', this.uri]) };
    constructor(uri) {
      this.uri = uri;
    }
    copy = async ({ uri }) => mockOperations.push(['copy', this.uri, uri]);
    move = async ({ uri }) => mockOperations.push(['move', this.uri, uri]);
  },
}));

beforeEach(() => {
  mockOperations.length = 0;
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'picked://1', name: '日記.zip' }],
  });
});

test('returns the name of the picked file', async () => {
  expect(await documentPicker.pickArchive(DESTINATION_URI)).toEqual({ name: '日記.zip' });
});

test('moves the app’s copy on iOS, and copies the user’s document on Android', async () => {
  await documentPicker.pickArchive(DESTINATION_URI);

  expect(mockOperations).toEqual([
    ['createParent', DESTINATION_URI],
    [{ ios: 'move', android: 'copy' }[Platform.OS], 'picked://1', DESTINATION_URI],
  ]);
});

test('turns off the module’s own copy', async () => {
  await documentPicker.pickArchive(DESTINATION_URI);

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: expect.arrayContaining(['application/zip']),
    copyToCacheDirectory: false,
  });
});

test('returns null and touches no file on cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickArchive(DESTINATION_URI)).toBeNull();
  expect(mockOperations).toEqual([]);
});
