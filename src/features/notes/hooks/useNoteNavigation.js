import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { getNoteLocation } from '../../../shared/database/noteList';
import { useServices } from '../../../shared/hooks/useServices';
import { useTrashWithUndo } from '../../../shared/hooks/useTrashWithUndo';
import { showErrorToast } from '../../../shared/stores/toastStore';

/** The ways out of the editor. Each first saves any keystroke that is still crossing the bridge. */
export function useNoteNavigation({ noteId, bridge, autosave }) {
  const navigation = useNavigation();
  const { database } = useServices();
  const trashWithUndo = useTrashWithUndo();
  const isRunningRef = useRef(false);

  async function runAfterSave(action) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await bridge.endEditing();
      await autosave.flushSaves();
      if (navigation.isFocused()) await action();
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunningRef.current = false;
    }
  }

  async function trashAndLeave() {
    const hasRecord = (await getNoteLocation(database, noteId)) !== null;
    if (hasRecord && !(await trashWithUndo('note', noteId))) return;
    autosave.discardSaves();
    navigation.goBack();
  }

  return {
    leaveEditor: () => runAfterSave(navigation.goBack),
    deleteNote: () => runAfterSave(trashAndLeave),
    openPhoto: (photoId) =>
      runAfterSave(() => {
        const photoIds = bridge.draft.getPhotoIds();
        if (photoIds.includes(photoId)) navigation.navigate('PhotoDetail', { photoId, photoIds });
      }),
  };
}
