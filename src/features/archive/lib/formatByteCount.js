import { BYTES_PER_MEGABYTE } from './archiveLimits';

/** Rounds up to whole megabytes, in the decimal units that phones show. */
export function formatByteCount(byteCount) {
  const megabytes = Math.max(1, Math.ceil(byteCount / BYTES_PER_MEGABYTE));
  return megabytes < 1000 ? `${megabytes} MB` : `${(megabytes / 1000).toFixed(1)} GB`;
}
