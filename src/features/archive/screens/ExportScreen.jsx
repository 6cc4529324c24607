import FileArchive from 'lucide-react-native/icons/file-archive';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/components/EmptyState';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { ExportIntroduction } from '../components/ExportIntroduction';
import { ExportResult } from '../components/ExportResult';
import { RunningStep } from '../components/RunningStep';
import { StatusCard } from '../components/StatusCard';
import { useExport } from '../hooks/useExport';
import { useLibrarySize } from '../queries/archiveQueries';

function ExportStep({ librarySize }) {
  const { t } = useTranslation('archive');
  const { task, parts, sharePart } = useExport();

  if (parts) return <ExportResult counts={librarySize.counts} parts={parts} onShare={sharePart} />;
  if (task.isPending) {
    return (
      <RunningStep task={task} hint={t('export.runningHint')}>
        <StatusCard icon={FileArchive} title={t('export.running')} counts={librarySize.counts}>
          <ProgressBar label={t('progressLabel')} {...task.progress} />
        </StatusCard>
      </RunningStep>
    );
  }
  if (librarySize.recordCount === 0) {
    return (
      <EmptyState
        pose="sleeping"
        title={t('export.emptyTitle')}
        message={t('export.emptyMessage')}
      />
    );
  }
  return <ExportIntroduction librarySize={librarySize} task={task} />;
}

export function ExportScreen() {
  const { t } = useTranslation('archive');
  const query = useLibrarySize();
  return (
    <Screen>
      <NavigationHeader title={t('export.title')} />
      <QueryContent query={query}>{(size) => <ExportStep librarySize={size} />}</QueryContent>
    </Screen>
  );
}
