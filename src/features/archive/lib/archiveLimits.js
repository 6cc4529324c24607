export const BYTES_PER_MEGABYTE = 1_000_000;

// A part ends before the record whose photos would pass either value. The margin below 2 GB holds
// that record's text and the central directory. The member count is far below the 65,535 that need
// no ZIP64, because fflate holds about 1 KB for each member until the part ends.
export const PART_LIMITS = { byteCount: 1900 * BYTES_PER_MEGABYTE, memberCount: 20_000 };

export const MAX_MEMBER_COUNT = 200_000;
export const MAX_RECORD_FILE_MEGABYTES = 32;
export const MAX_JOURNAL_MEGABYTES = 256;
export const MAX_PHOTO_MEGABYTES = 100;
