export const PHOTO_COLUMN_COUNT = 3;

function buildPhotoRows(photos) {
  const photoIds = photos.map((photo) => photo.id);
  return Array.from({ length: Math.ceil(photos.length / PHOTO_COLUMN_COUNT) }, (_, rowIndex) => ({
    kind: 'photos',
    key: `photos-${rowIndex}`,
    photos: photos.slice(rowIndex * PHOTO_COLUMN_COUNT, (rowIndex + 1) * PHOTO_COLUMN_COUNT),
    photoIds,
  }));
}

function buildTextRows({ type, records, terms }) {
  return records.map((record, index) => ({
    kind: type,
    key: record.id,
    record,
    terms,
    isFirst: index === 0,
    isLast: index === records.length - 1,
  }));
}

/** Flattens the result groups into the rows of one virtualised list. */
export function buildResultRows(groups) {
  return groups.flatMap((group) => [
    { kind: 'title', key: `${group.type}-title`, group },
    ...(group.type === 'photo' ? buildPhotoRows(group.records) : buildTextRows(group)),
    ...(group.hasNextPage ? [{ kind: 'more', key: `${group.type}-more`, group }] : []),
  ]);
}
