import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../../shared/components/EmptyState';
import { IconButton } from '../../../shared/components/IconButton';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { Typography } from '../../../shared/components/Typography';
import { FolderDot } from '../components/FolderDot';
import { FolderMenu } from '../components/FolderMenu';
import { NoteList } from '../components/NoteList';
import { SearchButton } from '../components/SearchButton';
import { useFolders } from '../queries/folderQueries';

function FolderHeading({ folder }) {
  const { t } = useTranslation('notes');
  return (
    <View className="px-screenMargin pb-3">
      <Typography variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {t('noteCount', { count: folder.noteCount })}
      </Typography>
      <View className="flex-row items-center gap-2">
        <FolderDot color={folder.color} />
        <Typography
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {folder.name}
        </Typography>
      </View>
    </View>
  );
}

export function FolderNotesScreen({ navigation, route }) {
  const { t } = useTranslation('notes');
  const insets = useSafeAreaInsets();
  const query = useFolders();
  const folder = query.data?.find(({ id }) => id === route.params.folderId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Screen hasBottomInset={false}>
      <NavigationHeader>
        <SearchButton />
        {folder && (
          <IconButton icon={Ellipsis} label={t('more')} onPress={() => setIsMenuOpen(true)} />
        )}
      </NavigationHeader>
      <QueryContent query={query}>
        {() =>
          folder ? (
            <>
              <FolderHeading folder={folder} />
              <NoteList
                folderId={folder.id}
                emptyTitle={t('list.emptyFolderTitle')}
                emptyMessage={t('list.emptyFolderMessage')}
                bottomInset={insets.bottom}
              />
              <FolderMenu
                folder={folder}
                isOpen={isMenuOpen}
                onClose={() => setIsMenuOpen(false)}
                onDeleted={navigation.goBack}
              />
            </>
          ) : (
            <EmptyState title={t('folders.missingTitle')} message={t('folders.missingMessage')} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
