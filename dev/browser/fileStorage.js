// The stand-in for src/services/fileStorage.js, on the origin private file system.

/** Resolves once fileServiceWorker.js serves the URLs that `getUri` returns. */
export async function startFileServer() {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register('/fileServiceWorker.js');
  const registration = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve);
    registration.active.postMessage('claim');
  });
}

async function locateEntry(path, create = false) {
  const directoryNames = ['files', ...path.split('/')];
  const name = directoryNames.pop();
  let directory = await navigator.storage.getDirectory();
  for (const directoryName of directoryNames) {
    directory = await directory.getDirectoryHandle(directoryName, { create });
  }
  return { directory, name };
}

async function getFileHandle(path, create = false) {
  const { directory, name } = await locateEntry(path, create);
  return directory.getFileHandle(name, { create });
}

async function getFile(path) {
  return (await getFileHandle(path)).getFile();
}

function ignoreMissingEntry(error) {
  if (error.name !== 'NotFoundError') throw error;
}

function deleteEntry(path) {
  return locateEntry(path)
    .then(({ directory, name }) => directory.removeEntry(name, { recursive: true }))
    .catch(ignoreMissingEntry);
}

async function readBlob(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

export const fileStorage = {
  getUri: (path) =>
    `${window.location.origin}/files/${path.split('/').map(encodeURIComponent).join('/')}`,
  // A file is empty from its creation until its writer closes.
  hasFile: async (path) => (await getFile(path).catch(ignoreMissingEntry))?.size > 0,
  readBytes: async (path) => readBlob(await getFile(path)),
  deleteFile: deleteEntry,
  deleteDirectory: deleteEntry,

  async getAvailableByteCount() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },

  async writeBytes(path, bytes) {
    const writer = await fileStorage.openWriter(path);
    await writer.writeBytes(bytes);
    await writer.close();
  },

  async openWriter(path) {
    const stream = await (await getFileHandle(path, true)).createWritable();
    return { writeBytes: (bytes) => stream.write(bytes), close: () => stream.close() };
  },

  async openReader(uri) {
    const blob = await (await fetch(uri)).blob();
    return {
      byteCount: blob.size,
      readBytes: (offset, length) => readBlob(blob.slice(offset, offset + length)),
      close: async () => {},
    };
  },
};
