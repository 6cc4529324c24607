/** Returns the first line of an entry summary, or names the content of an entry that has no text. */
export function describeEntry({ firstLine, photoId, hasDrawing }, t) {
  if (firstLine) return firstLine;
  if (photoId && hasDrawing) return t('calendar:content.photosAndDrawing');
  return t(photoId ? 'calendar:content.photos' : 'calendar:content.drawing');
}
