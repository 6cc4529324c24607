import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Folder from 'lucide-react-native/icons/folder';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FolderDot } from './FolderDot';
import { FolderFormSheet } from './FolderFormSheet';
import { Icon } from '../../../shared/components/Icon';
import { MenuSheet } from '../../../shared/components/MenuSheet';
import { Typography } from '../../../shared/components/Typography';
import { useFolders } from '../queries/folderQueries';

/** The chip that names a note's folder, and the sheet that moves the note to another. */
export function FolderPicker({ folderId, isOpen, onOpen, onClose, onSelect }) {
  const { t } = useTranslation('notes');
  const { data: folders = [], isPending } = useFolders();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const folder = folders.find(({ id }) => id === folderId);
  const name = folder?.name ?? t(folderId && isPending ? 'tabs.Folders' : 'picker.noFolder');

  const items = [
    {
      id: 'none',
      icon: NotebookPen,
      label: t('picker.noFolder'),
      isSelected: !folder,
      onPress: () => onSelect(null),
    },
    ...folders.map(({ id, name: label, color }) => ({
      id,
      label,
      leading: (
        <View className="w-[22px] items-center">
          <FolderDot color={color} />
        </View>
      ),
      isSelected: id === folderId,
      onPress: () => onSelect(id),
    })),
    { id: 'new', icon: Plus, label: t('folders.newFolder'), onPress: () => setIsFormOpen(true) },
  ];

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('picker.button', { name })}
        onPress={() => onOpen()}
        className="min-h-minTouchTarget max-w-full justify-center self-start active:opacity-60"
      >
        <View className="min-h-[30px] flex-row items-center gap-1.5 rounded-chip bg-surfaceMuted px-3 py-1">
          {folder ? <FolderDot color={folder.color} size={10} /> : <Icon icon={Folder} size={14} />}
          <Typography variant="caption" isStrong numberOfLines={1} className="shrink">
            {name}
          </Typography>
          <Icon icon={ChevronDown} size={14} />
        </View>
      </Pressable>
      <MenuSheet isOpen={isOpen} onClose={onClose} title={t('picker.title')} items={items} />
      <FolderFormSheet
        isOpen={isFormOpen}
        onClose={() => setIsFormOpen(false)}
        onSaved={({ id }) => onSelect(id)}
      />
    </>
  );
}
