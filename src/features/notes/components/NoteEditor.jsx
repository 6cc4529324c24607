import { useIsFocused } from '@react-navigation/native';
import FolderInput from 'lucide-react-native/icons/folder-input';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderPicker } from './FolderPicker';
import { HistoryButtons } from './HistoryButtons';
import { NoteBodyEditor } from './NoteBodyEditor';
import { NoteScrollView } from './NoteScrollView';
import { NoteTitleField } from './NoteTitleField';
import { NoteToolbar } from './NoteToolbar';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { OverflowMenu } from '../../../shared/components/OverflowMenu';
import { SaveStatus } from '../../../shared/components/SaveStatus';
import { saveNote } from '../../../shared/database/notes';
import { useAutosave } from '../../../shared/hooks/useAutosave';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import { useButtonLayout } from '../../../shared/hooks/useButtonLayout';
import { useServices } from '../../../shared/hooks/useServices';
import { DrawingHeaderActions } from '../../drawing/components/DrawingHeaderActions';
import { DrawingTools } from '../../drawing/components/DrawingTools';
import { useDrawingEditor } from '../../drawing/hooks/useDrawingEditor';
import { PhotoImportProgress } from '../../photos/components/PhotoImportProgress';
import { usePhotoImport } from '../../photos/hooks/usePhotoImport';
import { useNoteBody } from '../hooks/useNoteBody';
import { useNoteNavigation } from '../hooks/useNoteNavigation';
import { useNoteOwner } from '../hooks/useNoteOwner';

export function NoteEditor({ initialNote, initialDrawing, isNew }) {
  const { t } = useTranslation('notes');
  const { database } = useServices();
  const isFocused = useIsFocused();
  const autosave = useAutosave();
  const { id: noteId, folderId: initialFolderId, bodyHtml: initialHtml } = initialNote;
  const { owner, moveToFolder } = useNoteOwner({ noteId, initialFolderId, autosave });
  const { bridge, scheduleBodySave } = useNoteBody({ owner, initialHtml, autosave });
  const { leaveEditor, deleteNote, openPhoto } = useNoteNavigation({ noteId, bridge, autosave });
  const drawingEditor = useDrawingEditor({ owner, initialDrawing, autosave });
  const photoImport = usePhotoImport(owner);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { visibleButtons, hiddenButtons } = useButtonLayout('editorButtons', {
    camera: photoImport.takePhoto,
    library: photoImport.pickPhotos,
    draw: drawingEditor.startDrawing,
    delete: deleteNote,
  });
  const { isDrawing } = drawingEditor;
  const openPicker = () => setIsPickerOpen(true);
  const moveItem = { id: 'move', icon: FolderInput, label: t('picker.title'), onPress: openPicker };

  // React Native blurs only its own text inputs when something covers them.
  const isBodyCovered = !isFocused || isDrawing || photoImport.progress !== null;
  useEffect(() => {
    if (isBodyCovered) bridge.endEditing();
  }, [bridge, isBodyCovered]);
  useBackButton(isFocused && !isDrawing, leaveEditor);

  function scheduleTitleSave(title) {
    const fields = { id: noteId, folderId: owner.folderId, title };
    autosave.scheduleSave('title', () => saveNote(database, fields));
  }

  return (
    <>
      <NavigationHeader onBack={isDrawing ? drawingEditor.stopDrawing : leaveEditor}>
        <SaveStatus autosave={autosave} isHidden={isDrawing} />
        {isDrawing ? (
          <DrawingHeaderActions editor={drawingEditor} />
        ) : (
          <>
            <HistoryButtons bridge={bridge} />
            <OverflowMenu items={[moveItem, ...hiddenButtons]} />
          </>
        )}
      </NavigationHeader>
      <NoteScrollView
        bridge={bridge}
        drawingEditor={drawingEditor}
        header={
          <>
            <FolderPicker
              folderId={owner.folderId}
              isOpen={isPickerOpen}
              onOpen={openPicker}
              onClose={() => setIsPickerOpen(false)}
              onSelect={moveToFolder}
            />
            <NoteTitleField
              initialTitle={initialNote.title}
              autoFocus={isNew}
              onChange={scheduleTitleSave}
              onSubmit={bridge.focusBody}
            />
          </>
        }
      >
        <NoteBodyEditor bridge={bridge} onBodyChange={scheduleBodySave} onPhotoPress={openPhoto} />
      </NoteScrollView>
      {isDrawing ? (
        <DrawingTools editor={drawingEditor} />
      ) : (
        <NoteToolbar bridge={bridge} buttons={visibleButtons}>
          <PhotoImportProgress progress={photoImport.progress} />
        </NoteToolbar>
      )}
    </>
  );
}
