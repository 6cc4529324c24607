import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoResultRow } from './PhotoResultRow';
import { EntryResultRow, NoteResultRow } from './TextResultRows';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { SectionTitle } from '../../../shared/components/ListSection';
import { QueryContent } from '../../../shared/components/QueryContent';
import { spacing } from '../../../shared/styles/tokens';
import { buildResultRows } from '../lib/resultRows';
import { useSearchGroups } from '../queries/searchQueries';

function GroupTitleRow({ row: { group } }) {
  const { t } = useTranslation('search');
  return (
    <View className="mt-gutter">
      <SectionTitle>{t(`groupTitle.${group.type}`, { matchCount: group.totalCount })}</SectionTitle>
    </View>
  );
}

function ShowMoreRow({ row: { group } }) {
  const { t } = useTranslation('search');
  return (
    <Button variant="text" label={t(`showMore.${group.type}`)} onPress={group.loadMoreRecords} />
  );
}

const ROW_COMPONENTS = {
  title: GroupTitleRow,
  entry: EntryResultRow,
  note: NoteResultRow,
  photos: PhotoResultRow,
  more: ShowMoreRow,
};

function renderRow({ item }) {
  const Row = ROW_COMPONENTS[item.kind];
  return <Row row={item} />;
}

export function SearchResults({ terms }) {
  const { t } = useTranslation('search');
  const insets = useSafeAreaInsets();
  const groupsQuery = useSearchGroups(terms);
  return (
    <QueryContent query={groupsQuery}>
      {(groups) =>
        groups.length === 0 ? (
          <EmptyState pose="searching" title={t('empty.title')} message={t('empty.message')} />
        ) : (
          <FlashList
            // A new key returns the list to its top for each search.
            key={groups[0].terms.join(' ')}
            data={buildResultRows(groups)}
            renderItem={renderRow}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.kind}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              paddingHorizontal: spacing.screenMargin,
              paddingBottom: insets.bottom + spacing.gutter,
            }}
          />
        )
      }
    </QueryContent>
  );
}
