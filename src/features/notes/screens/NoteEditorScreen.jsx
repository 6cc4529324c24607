import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { Skeleton } from '../../../shared/components/Skeleton';
import { NoteEditor } from '../components/NoteEditor';
import { useInitialNoteContent } from '../queries/noteQueries';

export function NoteEditorScreen({ route }) {
  const { noteId, folderId = null } = route.params;
  const query = useInitialNoteContent(noteId);
  return (
    <Screen background="surface" hasBottomInset={false}>
      {!query.data && <NavigationHeader />}
      <QueryContent query={query} skeleton={<Skeleton rowClassName="h-8 rounded-thumbnail" />}>
        {({ note, drawing }) => (
          <NoteEditor
            initialNote={note ?? { id: noteId, folderId, title: '', bodyHtml: '' }}
            initialDrawing={drawing}
            isNew={!note}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
