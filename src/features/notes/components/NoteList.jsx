import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ADD_BUTTON_CLEARANCE, AddButton } from './AddButton';
import { NoteCard } from './NoteCard';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryContent } from '../../../shared/components/QueryContent';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { loadNextPage } from '../../../shared/hooks/useLocalQuery';
import { useServices } from '../../../shared/hooks/useServices';
import { useToday } from '../../../shared/hooks/useToday';
import { useNoteSummaries } from '../queries/noteQueries';

// Anchoring the first visible card would leave a new note above the top of the screen.
const SCROLL_ANCHORING = { disabled: true };

/** The notes of a folder, or those in no folder if `folderId` is null, with their + button. */
export function NoteList({ folderId, emptyTitle, emptyMessage, bottomInset = 0 }) {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  const { database } = useServices();
  const { formatRecentTimestamp } = useDateFormat();
  const today = useToday();
  const query = useNoteSummaries(folderId);
  const openNote = useCallback(
    (noteId) => navigation.navigate('NoteEditor', { noteId }),
    [navigation],
  );

  function openNewNote() {
    // Each press makes a new id, so a double tap would open two editors.
    if (!navigation.isFocused()) return;
    navigation.navigate('NoteEditor', { noteId: database.createId(), folderId });
  }

  function renderCard({ item }) {
    const editTimeLabel = formatRecentTimestamp(item.updatedAt);
    return <NoteCard summary={item} editTimeLabel={editTimeLabel} onOpen={openNote} />;
  }

  return (
    <QueryContent query={query}>
      {(summaries) =>
        summaries.length === 0 ? (
          <EmptyState
            title={emptyTitle}
            message={emptyMessage}
            actionLabel={t('list.emptyAction')}
            onAction={openNewNote}
          />
        ) : (
          <View className="flex-1">
            <FlashList
              data={summaries}
              extraData={today}
              keyExtractor={(summary) => summary.id}
              renderItem={renderCard}
              maintainVisibleContentPosition={SCROLL_ANCHORING}
              contentContainerStyle={{ paddingBottom: ADD_BUTTON_CLEARANCE + bottomInset }}
              onEndReached={() => loadNextPage(query)}
              onEndReachedThreshold={1}
            />
            <AddButton label={t('list.newNote')} onPress={openNewNote} bottomInset={bottomInset} />
          </View>
        )
      }
    </QueryContent>
  );
}
