// Sizes are fractions of the page's content width.
export const PHOTO_GAP = 0.015;
const MAX_ROW_HEIGHT = 0.42;
const MAX_SINGLE_PHOTO_WIDTH = 0.46;
const MAX_PHOTOS_PER_ROW = 3;

function layOutRow(photos) {
  const aspectRatioSum = photos.reduce((sum, { width, height }) => sum + width / height, 0);
  const maxWidth =
    photos.length === 1 ? MAX_SINGLE_PHOTO_WIDTH : 1 - PHOTO_GAP * (photos.length - 1);
  const height = Math.min(MAX_ROW_HEIGHT, maxWidth / aspectRatioSum);
  return photos.map((photo) => ({
    id: photo.id,
    width: (height * photo.width) / photo.height,
    height,
  }));
}

/** Distributes `photos` evenly over rows of `{id, width, height}`. No photo is cropped. */
export function layOutPhotos(photos) {
  const rowCount = Math.ceil(photos.length / MAX_PHOTOS_PER_ROW);
  const getStartIndex = (rowIndex) => Math.floor((rowIndex * photos.length) / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    layOutRow(photos.slice(getStartIndex(rowIndex), getStartIndex(rowIndex + 1))),
  );
}
