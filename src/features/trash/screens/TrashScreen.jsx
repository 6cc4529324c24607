import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../../shared/components/EmptyState';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { Typography } from '../../../shared/components/Typography';
import { TRASH_RETENTION_DAYS } from '../../../shared/database/trash/trashItems';
import { loadNextPage } from '../../../shared/hooks/useLocalQuery';
import { spacing } from '../../../shared/styles/tokens';
import { EmptyTrashButton } from '../components/EmptyTrashButton';
import { TrashRow } from '../components/TrashRow';
import { useTrashRows } from '../queries/trashQueries';

export function TrashScreen() {
  const { t } = useTranslation('trash');
  const insets = useSafeAreaInsets();
  const rowsQuery = useTrashRows();
  const retentionMessage = t('retention', { dayCount: TRASH_RETENTION_DAYS });
  return (
    <Screen hasBottomInset={false}>
      <NavigationHeader title={t('buttons.trash')}>
        {rowsQuery.data?.length > 0 && <EmptyTrashButton />}
      </NavigationHeader>
      <QueryContent query={rowsQuery}>
        {(rows) =>
          rows.length === 0 ? (
            <EmptyState
              pose="sleeping"
              title={t('empty.title')}
              message={t('empty.message', { dayCount: TRASH_RETENTION_DAYS })}
            />
          ) : (
            <FlashList
              data={rows}
              keyExtractor={(row) => row.record.id}
              renderItem={({ item, index }) => (
                <TrashRow {...item} isFirst={index === 0} isLast={index === rows.length - 1} />
              )}
              ListHeaderComponent={
                <Typography variant="caption" color="textMuted" className="mb-3">
                  {retentionMessage}
                </Typography>
              }
              onEndReached={() => loadNextPage(rowsQuery)}
              contentContainerStyle={{
                paddingHorizontal: spacing.screenMargin,
                paddingBottom: insets.bottom + spacing.gutter,
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
