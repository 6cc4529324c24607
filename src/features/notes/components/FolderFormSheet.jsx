import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FolderColorPicker } from './FolderColorPicker';
import { Button } from '../../../shared/components/Button';
import { Sheet } from '../../../shared/components/Sheet';
import { TextField } from '../../../shared/components/TextField';
import { getErrorMessage } from '../../../shared/i18n';
import { folderColors } from '../../../shared/styles/tokens';
import { useFolders, useSaveFolder } from '../queries/folderQueries';

function suggestColor(folders = []) {
  const colors = Object.keys(folderColors);
  return colors.find((color) => !folders.some((folder) => folder.color === color)) ?? colors[0];
}

function FolderForm({ folder, draftName, onChangeName, onSaved }) {
  const { t } = useTranslation('notes');
  const { data: folders } = useFolders();
  const [initialName] = useState(folder?.name ?? draftName);
  const [name, setName] = useState(initialName);
  const [color, setColor] = useState(() => suggestColor(folders));
  const [errorMessage, setErrorMessage] = useState(null);
  const mutation = useSaveFolder({
    onSuccess: onSaved,
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  function submitForm() {
    // The form stays on screen while its sheet closes.
    if (mutation.isPending || mutation.isSuccess) return;
    mutation.mutate(folder ? { id: folder.id, name } : { name, color });
  }

  function handleChangeText(text) {
    setName(text);
    onChangeName(text);
    setErrorMessage(null);
  }

  return (
    <View className="gap-4">
      <TextField
        isInSheet
        autoFocus
        label={t('folders.name')}
        placeholder={t('folders.namePlaceholder')}
        defaultValue={initialName}
        errorMessage={errorMessage}
        returnKeyType="done"
        onChangeText={handleChangeText}
        onSubmitEditing={submitForm}
      />
      {!folder && <FolderColorPicker selectedColor={color} onSelect={setColor} />}
      <Button label={t(folder ? 'folders.save' : 'folders.create')} onPress={submitForm} />
    </View>
  );
}

/** Renames `folder`, or creates a folder if there is none. `onSaved` receives the record. */
export function FolderFormSheet({ folder, isOpen, onClose, onSaved }) {
  const { t } = useTranslation('notes');
  // A new folder's name survives an accidental dismissal of the sheet.
  const [draftName, setDraftName] = useState('');

  function handleSaved(savedFolder) {
    setDraftName('');
    onClose();
    onSaved?.(savedFolder);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(folder ? 'folders.rename' : 'folders.newFolder')}
    >
      <FolderForm
        folder={folder}
        draftName={draftName}
        onChangeName={setDraftName}
        onSaved={handleSaved}
      />
    </Sheet>
  );
}
