import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryContent } from '../../../shared/components/QueryContent';
import { ReorderableList } from '../../../shared/components/ReorderableList';
import { Screen } from '../../../shared/components/Screen';
import { Skeleton } from '../../../shared/components/Skeleton';
import { TitleHeader } from '../../../shared/components/TitleHeader';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../components/AddButton';
import { FolderFormSheet } from '../components/FolderFormSheet';
import { FolderMenu } from '../components/FolderMenu';
import { FolderRow } from '../components/FolderRow';
import { SearchButton } from '../components/SearchButton';
import { useFolders, useReorderFolders } from '../queries/folderQueries';

function buildSections(folders, t) {
  const pinnedFolders = folders.filter((folder) => folder.pinned);
  return [
    { id: 'pinned', title: t('folders.pinned'), items: pinnedFolders },
    {
      id: 'unpinned',
      title: pinnedFolders.length > 0 ? t('tabs.Folders') : null,
      items: folders.filter((folder) => !folder.pinned),
    },
  ];
}

export function FoldersScreen({ navigation }) {
  const { t } = useTranslation('notes');
  const query = useFolders();
  const { mutateAsync: reorderFolders } = useReorderFolders();
  const [isFormOpen, setIsFormOpen] = useState(false);
  // The folder outlasts `isMenuOpen`, because the menu leads to further sheets.
  const [menuFolder, setMenuFolder] = useState(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openForm = () => setIsFormOpen(true);

  function openMenu(folder) {
    Haptics.selectionAsync();
    setMenuFolder(folder);
    setIsMenuOpen(true);
  }

  function renderFolder(folder) {
    return (
      <FolderRow
        folder={folder}
        onOpen={() => navigation.navigate('FolderNotes', { folderId: folder.id })}
        onOpenMenu={() => openMenu(folder)}
      />
    );
  }

  return (
    <Screen hasBottomInset={false}>
      <TitleHeader
        caption={query.data ? t('folderCount', { count: query.data.length }) : ' '}
        title={t('tabs.Folders')}
      >
        <SearchButton />
      </TitleHeader>
      <QueryContent query={query} skeleton={<Skeleton rowClassName="h-14 rounded-card" />}>
        {(folders) =>
          folders.length === 0 ? (
            <EmptyState
              title={t('folders.emptyTitle')}
              message={t('folders.emptyMessage')}
              actionLabel={t('folders.emptyAction')}
              onAction={openForm}
            />
          ) : (
            <View className="flex-1">
              <ReorderableList
                sections={buildSections(folders, t)}
                renderItem={renderFolder}
                getItemLabel={(folder) => folder.name}
                onReorder={(_, items) => reorderFolders(items.map((folder) => folder.id))}
                bottomPadding={ADD_BUTTON_CLEARANCE}
              />
              <AddButton label={t('folders.newFolder')} onPress={openForm} />
            </View>
          )
        }
      </QueryContent>
      <FolderFormSheet isOpen={isFormOpen} onClose={() => setIsFormOpen(false)} />
      {menuFolder && (
        <FolderMenu folder={menuFolder} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
