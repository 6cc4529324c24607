import { Directory, File } from 'expo-file-system';

import { fileStorage } from './fileStorage';

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
  }
  class MockDirectory extends Entry {}
  class MockFile extends Entry {
    get parentDirectory() {
      return new MockDirectory(this.uri.replace(/\/[^/]+$/, ''));
    }
  }
  return {
    Directory: MockDirectory,
    File: MockFile,
    FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
    Paths: { document: 'file:///documents', cache: 'file:///cache' },
  };
});

beforeEach(() => {
  for (const { prototype } of [File, Directory]) {
    Object.assign(prototype, {
      exists: true,
      create: jest.fn(),
      delete: jest.fn(),
      write: jest.fn(),
      move: jest.fn(),
      open: jest.fn(),
    });
  }
});

test.each([
  ['photos/a.jpg', 'file:///documents/photos/a.jpg'],
  ['temporary/export.zip', 'file:///cache/temporary/export.zip'],
])('resolves %s to %s', (path, expectedUri) => {
  expect(fileStorage.getUri(path)).toBe(expectedUri);
});

test('writes to a partial file, then moves it to its path', async () => {
  await fileStorage.writeBytes('photos/a.jpg', Uint8Array.of(1));

  expect(File.prototype.write.mock.contexts[0].uri).toContain('/cache/temporary/');
  expect(Directory.prototype.create).toHaveBeenCalledWith({
    intermediates: true,
    idempotent: true,
  });
  expect(File.prototype.move).toHaveBeenCalledWith(
    { uri: 'file:///documents/photos/a.jpg' },
    { overwrite: true },
  );
});

test('leaves the path untouched when the disk is full', async () => {
  File.prototype.write.mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(fileStorage.writeBytes('photos/a.jpg', Uint8Array.of(1))).rejects.toThrow(
    'No space',
  );

  expect(File.prototype.move).not.toHaveBeenCalled();
});

test('does not call delete(), which would throw, on a missing file or directory', async () => {
  File.prototype.exists = false;
  Directory.prototype.exists = false;

  await fileStorage.deleteFile('photos/a.jpg');
  await fileStorage.deleteDirectory('temporary');

  expect(File.prototype.delete).not.toHaveBeenCalled();
  expect(Directory.prototype.delete).not.toHaveBeenCalled();
});

test('seeks before each read', async () => {
  const handle = {
    size: 4,
    offset: 0,
    readBytes: (length) => Uint8Array.of(1, 2, 3, 4).slice(handle.offset, handle.offset + length),
  };
  File.prototype.open.mockReturnValue(handle);
  const reader = await fileStorage.openReader('file:///cache/picked.zip');

  expect(await reader.readBytes(1, 2)).toEqual(Uint8Array.of(2, 3));
});

test('replaces an existing file when it opens a writer', async () => {
  await fileStorage.openWriter('temporary/export.zip');

  expect(File.prototype.create).toHaveBeenCalledWith({ intermediates: true, overwrite: true });
});
