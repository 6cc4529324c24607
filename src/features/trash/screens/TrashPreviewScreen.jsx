import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/components/EmptyState';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { DaysLeft } from '../components/DaysLeft';
import { TrashedContent } from '../components/TrashedContent';
import { TrashItemActions } from '../components/TrashItemActions';
import { useTrashedContent } from '../queries/trashQueries';

export function TrashPreviewScreen({ route }) {
  const { t } = useTranslation('trash');
  const { type, id } = route.params;
  const contentQuery = useTrashedContent(type, id);
  return (
    <Screen background="surface">
      <NavigationHeader title={t('preview')}>
        {contentQuery.data && (
          <DaysLeft deletedAt={contentQuery.data.record.deletedAt} className="px-3" />
        )}
      </NavigationHeader>
      <QueryContent query={contentQuery}>
        {(content) =>
          content ? (
            <>
              <TrashedContent type={type} content={content} />
              <TrashItemActions type={type} id={id} willMerge={content.willMerge} />
            </>
          ) : (
            <EmptyState
              pose="searching"
              title={t('missing.title')}
              message={t('missing.message')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
