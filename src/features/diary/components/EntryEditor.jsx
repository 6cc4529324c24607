import { useMemo, useState } from 'react';

import { EntryBody } from './EntryBody';
import { EntryMenu } from './EntryMenu';
import { EditorToolbar } from '../../../shared/components/EditorToolbar';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { SaveStatus } from '../../../shared/components/SaveStatus';
import { useButtonLayout } from '../../../shared/hooks/useButtonLayout';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { DrawingHeaderActions } from '../../drawing/components/DrawingHeaderActions';
import { DrawingTools } from '../../drawing/components/DrawingTools';
import { PhotoImportProgress } from '../../photos/components/PhotoImportProgress';
import { usePhotoImport } from '../../photos/hooks/usePhotoImport';
import { ReminderSheet } from '../../reminders/components/ReminderSheet';
import { useEntryActions } from '../hooks/useEntryActions';
import { useEntryDrawing } from '../hooks/useEntryDrawing';

const PHOTO_BUTTON_IDS = ['camera', 'library'];

/** Holds no text in React state, so a keystroke re-renders nothing but the save status. */
export function EntryEditor({ date, session, autosave }) {
  const { formatDate } = useDateFormat();
  const owner = useMemo(() => ({ type: 'entry', date }), [date]);
  const [isReminderSheetOpen, setIsReminderSheetOpen] = useState(false);
  const drawingEditor = useEntryDrawing({ owner, session, autosave });
  const { takePhoto, pickPhotos, progress } = usePhotoImport(owner);
  const entryActions = useEntryActions({ date, autosave, isImportingPhotos: progress !== null });
  const openReminderSheet = () => setIsReminderSheetOpen(true);
  const { buttons, visibleButtons, hiddenButtons } = useButtonLayout('editorButtons', {
    camera: takePhoto,
    library: pickPhotos,
    draw: drawingEditor.startDrawing,
    reminder: openReminderSheet,
    delete: entryActions.deleteEntry,
  });
  const { isDrawing } = drawingEditor;

  return (
    <>
      <NavigationHeader
        title={isDrawing ? formatDate(date, 'monthDayWeekday') : undefined}
        onBack={isDrawing ? drawingEditor.stopDrawing : undefined}
      >
        <SaveStatus autosave={autosave} isHidden={isDrawing} />
        {isDrawing ? (
          <DrawingHeaderActions editor={drawingEditor} />
        ) : (
          <EntryMenu date={date} entryActions={entryActions} hiddenButtons={hiddenButtons} />
        )}
      </NavigationHeader>
      <EntryBody
        date={date}
        session={session}
        drawingEditor={drawingEditor}
        photoButtons={buttons.filter(({ id }) => PHOTO_BUTTON_IDS.includes(id))}
        onChangeText={(text) => autosave.scheduleSave('text', () => session.saveText(text))}
        onReminderPress={openReminderSheet}
      />
      {isDrawing ? (
        <DrawingTools editor={drawingEditor} />
      ) : (
        <EditorToolbar buttons={visibleButtons}>
          <PhotoImportProgress progress={progress} />
        </EditorToolbar>
      )}
      <ReminderSheet
        date={date}
        isOpen={isReminderSheetOpen}
        onClose={() => setIsReminderSheetOpen(false)}
      />
    </>
  );
}
