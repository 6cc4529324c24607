export function getPhotoOwner({ ownerType, ownerId, takenDate }) {
  return ownerType === 'entry' ? { type: 'entry', date: takenDate } : { type: 'note', id: ownerId };
}

/** Opens the editor of `owner`, or returns to it if it is already in the stack. */
export function openOwner(navigation, owner) {
  if (owner.type === 'entry') {
    navigation.navigate('DayEntry', { date: owner.date }, { pop: true });
  } else {
    navigation.navigate(
      'NoteEditor',
      { noteId: owner.id, folderId: owner.folderId },
      { pop: true },
    );
  }
}
