export const notesRoutes = [
  {
    name: 'FolderNotes',
    getComponent: () => require('./screens/FolderNotesScreen').FolderNotesScreen,
  },
  {
    name: 'NoteEditor',
    // Two editors of one note would overwrite each other's saves.
    getId: ({ params }) => params.noteId,
    getComponent: () => require('./screens/NoteEditorScreen').NoteEditorScreen,
  },
];
