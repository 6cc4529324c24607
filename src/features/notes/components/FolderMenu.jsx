import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderColorPicker } from './FolderColorPicker';
import { FolderFormSheet } from './FolderFormSheet';
import { MenuSheet } from '../../../shared/components/MenuSheet';
import { Sheet } from '../../../shared/components/Sheet';
import { useTrashWithUndo } from '../../../shared/hooks/useTrashWithUndo';
import { useSaveFolder } from '../queries/folderQueries';

/** A folder's rename, colour, pin and delete actions, with the sheets that they open. */
export function FolderMenu({ folder, isOpen, onClose, onDeleted }) {
  const { t } = useTranslation('notes');
  const { mutate: saveFolder } = useSaveFolder();
  const trashWithUndo = useTrashWithUndo();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  function selectColor(color) {
    closeSheet();
    saveFolder({ id: folder.id, color });
  }

  async function deleteFolder() {
    if (await trashWithUndo('folder', folder.id)) onDeleted?.();
  }

  const items = [
    {
      id: 'rename',
      icon: Pencil,
      label: t('folders.rename'),
      onPress: () => setOpenSheetName('name'),
    },
    {
      id: 'color',
      icon: Palette,
      label: t('folders.changeColor'),
      onPress: () => setOpenSheetName('color'),
    },
    {
      id: 'pin',
      icon: folder.pinned ? PinOff : Pin,
      label: t(folder.pinned ? 'folders.unpin' : 'folders.pin'),
      onPress: () => saveFolder({ id: folder.id, pinned: !folder.pinned }),
    },
    {
      id: 'delete',
      icon: Trash,
      label: t('folders.delete'),
      isDestructive: true,
      onPress: deleteFolder,
    },
  ];

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        caption={t('noteCount', { count: folder.noteCount })}
        title={folder.name}
        items={items}
      />
      <FolderFormSheet folder={folder} isOpen={openSheetName === 'name'} onClose={closeSheet} />
      <Sheet
        isOpen={openSheetName === 'color'}
        onClose={closeSheet}
        caption={folder.name}
        title={t('folders.changeColor')}
      >
        <FolderColorPicker selectedColor={folder.color} onSelect={selectColor} />
      </Sheet>
    </>
  );
}
