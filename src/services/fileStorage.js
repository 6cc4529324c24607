import { Directory, File, FileMode, Paths } from 'expo-file-system';

// A path is relative to the document directory. One under `temporary/` is in the cache directory
// instead, which platform backups leave out and the system may clear.
function getRoot(path) {
  return path.split('/')[0] === 'temporary' ? Paths.cache : Paths.document;
}

function getFile(path) {
  return new File(getRoot(path), path);
}

function createFile(path) {
  const file = getFile(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

let partialFileCount = 0;

export const fileStorage = {
  getUri: (path) => getFile(path).uri,
  hasFile: async (path) => getFile(path).exists,
  readBytes: (path) => getFile(path).bytes(),
  getAvailableByteCount: async () => Paths.availableDiskSpace,

  /** Writes a whole file. `path` never holds partial content. */
  async writeBytes(path, bytes) {
    partialFileCount += 1;
    const partialFile = createFile(`temporary/partial/${partialFileCount}`);
    partialFile.write(bytes);
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await partialFile.move(file, { overwrite: true });
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(getRoot(path), path);
    if (directory.exists) directory.delete();
  },

  /** Creates `path` for sequential writes. */
  async openWriter(path) {
    const handle = createFile(path).open(FileMode.WriteOnly);
    return {
      writeBytes: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  /** Opens a file by URI, such as a picked document, for reads at any offset. */
  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      byteCount: handle.size,
      async readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },
};
