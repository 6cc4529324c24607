import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('gives Android the MIME type and iOS the type identifier', async () => {
  await sharing.shareFile('file:///cache/book.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/book.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});
