import { deflateSync, Zip, ZipPassThrough } from 'fflate';

import { concatenateBytes } from './concatenateBytes';

const DEFLATE_METHOD = 8;

// fflate's Zip retains every member until it ends, and a ZipDeflate would retain 200 KB of buffers.
class SingleChunkMember extends ZipPassThrough {
  constructor(path, level) {
    super(path);
    this.compression = DEFLATE_METHOD;
    this.level = level;
  }

  process(bytes, isFinal) {
    this.ondata(null, deflateSync(bytes, { level: this.level }), isFinal);
  }
}

/** Streams a ZIP file to `fileWriter`, from `fileStorage.openWriter`. The caller closes that. */
export function createZipWriter(fileWriter) {
  const memberPaths = new Set();
  const pendingChunks = [];
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  function flushChunks() {
    const bytes = concatenateBytes(pendingChunks.splice(0));
    byteCount += bytes.length;
    return fileWriter.writeBytes(bytes);
  }

  return {
    hasMember: (path) => memberPaths.has(path),
    getMemberCount: () => memberPaths.size,
    getByteCount: () => byteCount,

    /**
     * `level` 0 writes uncompressed Deflate blocks. A streamed member's size follows its data, which
     * some extractors accept only with Deflate.
     */
    addMember(path, bytes, { level = 6 } = {}) {
      const member = new SingleChunkMember(path, level);
      memberPaths.add(path);
      zip.add(member);
      member.push(bytes, true);
      return flushChunks();
    },

    writeDirectory() {
      zip.end();
      return flushChunks();
    },
  };
}
