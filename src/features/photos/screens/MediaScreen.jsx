import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/components/EmptyState';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { Skeleton } from '../../../shared/components/Skeleton';
import { getToday } from '../../../shared/lib/dates';
import { AlbumGrid } from '../components/AlbumGrid';
import { PhotoLoadNotice } from '../components/PhotoLoadNotice';
import { openOwner } from '../lib/openOwner';
import { useAlbumRows } from '../queries/photoQueries';

export function MediaScreen({ navigation }) {
  const { t } = useTranslation('photos');
  const albumQuery = useAlbumRows();

  async function loadNextPage() {
    // Requesting a page would cancel a running refetch and leave its stale rows in the list.
    if (albumQuery.isRefetching) await albumQuery.refetch({ cancelRefetch: false });
    if (albumQuery.hasNextPage) await albumQuery.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <Screen background="surface" hasBottomInset={false}>
      <NavigationHeader title={t('media.title')} />
      <QueryContent
        query={albumQuery}
        skeleton={<Skeleton rowCount={3} rowClassName="h-32 rounded-thumbnail" />}
      >
        {(rows) =>
          rows.length > 0 ? (
            <AlbumGrid
              rows={rows}
              footer={
                albumQuery.isError ? (
                  <PhotoLoadNotice
                    onRetry={albumQuery.isFetchNextPageError ? loadNextPage : albumQuery.refetch}
                  />
                ) : null
              }
              onEndReached={loadNextPage}
            />
          ) : (
            <EmptyState
              pose="happy"
              title={t('media.emptyTitle')}
              message={t('media.emptyMessage')}
              actionLabel={t('media.emptyAction')}
              onAction={() => openOwner(navigation, { type: 'entry', date: getToday() })}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
