import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSearch from 'lucide-react-native/icons/file-search';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Screen } from '../../../shared/components/Screen';
import { Typography } from '../../../shared/components/Typography';
import { useTheme } from '../../../shared/styles/theme';
import { ImportInterruption } from '../components/ImportInterruption';
import { ImportIntroduction } from '../components/ImportIntroduction';
import { ImportPreview } from '../components/ImportPreview';
import { ImportResult } from '../components/ImportResult';
import { RunningStep } from '../components/RunningStep';
import { StatusCard } from '../components/StatusCard';
import { useImport } from '../hooks/useImport';

function CheckingStep({ task }) {
  const { t } = useTranslation('archive');
  const { colors } = useTheme();
  return (
    <RunningStep task={task} hint={t('import.checkingHint')}>
      <StatusCard icon={FileSearch} title={t('import.checking')} description={task.variables}>
        <View className="flex-row items-center gap-3">
          <ActivityIndicator color={colors.accent} aria-label={t('loading')} />
          <Typography variant="label" className="flex-1">
            {t('progressLabel')}
          </Typography>
          <Typography variant="label" color="textMuted">
            {t('itemCount', { value: task.progress.completedCount })}
          </Typography>
        </View>
      </StatusCard>
    </RunningStep>
  );
}

function ImportStep() {
  const { t } = useTranslation('archive');
  const { pickTask, previewTask, importTask } = useImport();
  const preview = previewTask.data;

  if (previewTask.isPending) return <CheckingStep task={previewTask} />;
  if (!preview) {
    return <ImportIntroduction pickTask={pickTask} error={pickTask.error ?? previewTask.error} />;
  }
  if (importTask.isPending) {
    return (
      <RunningStep task={importTask} hint={t('import.runningHint')}>
        <StatusCard
          icon={FileArchive}
          title={t('import.running')}
          description={preview.fileName}
          counts={preview.counts}
        >
          <ProgressBar label={t('progressLabel')} {...importTask.progress} />
        </StatusCard>
      </RunningStep>
    );
  }
  if (importTask.data) {
    return <ImportResult preview={preview} summary={importTask.data} pickTask={pickTask} />;
  }
  if (importTask.isCancelled || importTask.error) {
    return (
      <ImportInterruption
        fileName={preview.fileName}
        error={importTask.error}
        onResume={() => previewTask.startTask(preview.fileName)}
      />
    );
  }
  return (
    <ImportPreview
      preview={preview}
      pickTask={pickTask}
      onImport={() => importTask.startTask(preview)}
    />
  );
}

export function ImportScreen() {
  const { t } = useTranslation('archive');
  return (
    <Screen>
      <NavigationHeader title={t('import.title')} />
      <ImportStep />
    </Screen>
  );
}
