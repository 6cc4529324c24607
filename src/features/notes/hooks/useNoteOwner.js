import { useMemo, useState } from 'react';

import { useMoveNote, useNoteLocation } from '../queries/noteQueries';

/**
 * Returns the note's `owner` reference and `moveToFolder`. An empty note has no record, so the
 * editor remembers the folder in which to create it.
 */
export function useNoteOwner({ noteId, initialFolderId, autosave }) {
  const [selectedFolderId, setSelectedFolderId] = useState(initialFolderId);
  const { data: location } = useNoteLocation(noteId);
  const { mutate: moveNote } = useMoveNote(noteId);
  const folderId = location ? location.folderId : selectedFolderId;
  const owner = useMemo(() => ({ type: 'note', id: noteId, folderId }), [noteId, folderId]);

  async function moveToFolder(nextFolderId) {
    setSelectedFolderId(nextFolderId);
    // A pending first save would create the record in the previous folder, after the move.
    await autosave.flushSaves();
    moveNote(nextFolderId);
  }

  return { owner, moveToFolder };
}
