// Paths are relative to the document directory, because iOS moves that directory on app update.

export function getPhotoPath(photoId) {
  return `photos/${photoId}.jpg`;
}

export function getThumbnailPath(photoId) {
  return `thumbnails/${photoId}.jpg`;
}
