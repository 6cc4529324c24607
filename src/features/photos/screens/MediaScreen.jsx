import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadErrorNotice } from '../../../shared/components/LoadErrorNotice';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { Skeleton } from '../../../shared/components/Skeleton';
import { loadNextPage } from '../../../shared/hooks/useLocalQuery';
import { getToday } from '../../../shared/lib/dates';
import { AlbumGrid } from '../components/AlbumGrid';
import { openOwner } from '../lib/openOwner';
import { useAlbumRows } from '../queries/photoQueries';

export function MediaScreen({ navigation }) {
  const { t } = useTranslation('photos');
  const albumQuery = useAlbumRows();
  const loadMorePhotos = () => loadNextPage(albumQuery);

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
                  <LoadErrorNotice
                    message={t('loadFailed')}
                    onRetry={albumQuery.isFetchNextPageError ? loadMorePhotos : albumQuery.refetch}
                  />
                ) : null
              }
              onEndReached={loadMorePhotos}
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
