import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useMoveNote, useNoteLocation } from '../queries/noteQueries';

/**
 * Returns the note's `owner` reference and `moveToFolder`. An empty note has no record, so the
 * editor holds the folder.
 */
export function useNoteOwner({ noteId, initialFolderId, autosave }) {
  const [folderId, setFolderId] = useState(initialFolderId);
  const { data: location } = useNoteLocation(noteId);
  const { mutate: moveNote } = useMoveNote(noteId, {
    onSuccess: (_, nextFolderId) => setFolderId(nextFolderId),
  });
  const owner = useMemo(() => ({ type: 'note', id: noteId, folderId }), [noteId, folderId]);
  const hasRecord = Boolean(location);

  // A restored photo, or an import that started before a move, creates the record elsewhere.
  const handleRecordCreation = useEffectEvent(() => {
    if (location.folderId !== folderId) moveNote(folderId);
  });
  useEffect(() => {
    if (hasRecord) handleRecordCreation();
  }, [hasRecord]);

  async function moveToFolder(nextFolderId) {
    // A pending first save would create the record in the previous folder.
    await autosave.flushSaves();
    moveNote(nextFolderId);
  }

  return { owner, moveToFolder };
}
