import { Buffer } from 'node:buffer';

const URI_PREFIX = 'file:///documents/';

/** The in-memory stand-in for src/services/fileStorage.js. `files` maps a path to its bytes. */
export function createMemoryFileStorage() {
  const files = new Map();

  async function readBytes(path) {
    if (!files.has(path)) throw new Error(`No file at path=${path}`);
    return files.get(path);
  }

  return {
    files,
    readBytes,
    getUri: (path) => URI_PREFIX + path,
    hasFile: async (path) => files.has(path),
    getAvailableByteCount: async () => 2 ** 36,
    writeBytes: async (path, bytes) => void files.set(path, Uint8Array.from(bytes)),
    deleteFile: async (path) => void files.delete(path),

    async deleteDirectory(directoryPath) {
      for (const path of files.keys()) {
        if (path.startsWith(`${directoryPath}/`)) files.delete(path);
      }
    },

    async openWriter(path) {
      const chunks = [];
      files.set(path, new Uint8Array());
      return {
        writeBytes: async (bytes) => void chunks.push(Uint8Array.from(bytes)),
        close: async () => void files.set(path, new Uint8Array(Buffer.concat(chunks))),
      };
    },

    async openReader(uri) {
      const bytes = await readBytes(uri.slice(URI_PREFIX.length));
      return {
        byteCount: bytes.length,
        readBytes: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
    },
  };
}
