import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { useTranslation } from 'react-i18next';

import { StatusCard } from './StatusCard';
import { StepLayout } from './StepLayout';
import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/ListSection';
import { Notice } from '../../../shared/components/Notice';
import { getErrorMessage } from '../../../shared/i18n';
import { estimateExportByteCount } from '../lib/export/exportLibrary';
import { formatByteCount } from '../lib/formatByteCount';

const CONTENT_KEYS = ['readable', 'photos', 'records'];

export function ExportIntroduction({ librarySize, task }) {
  const { t } = useTranslation('archive');
  const size = formatByteCount(estimateExportByteCount(librarySize));
  return (
    <StepLayout actions={<Button label={t('export.start')} onPress={task.startTask} />}>
      {task.error && (
        <Notice icon={CircleAlert} message={getErrorMessage(task.error, t('export.failed'))} />
      )}
      <StatusCard
        icon={FileArchive}
        title={t('export.headline')}
        description={t('export.estimatedSize', { size })}
        counts={librarySize.counts}
      />
      <ListSection title={t('export.contentsTitle')} footer={t('export.privacy')}>
        {CONTENT_KEYS.map((key) => (
          <ListRow
            key={key}
            label={t(`export.contents.${key}.label`)}
            description={t(`export.contents.${key}.description`)}
          />
        ))}
      </ListSection>
    </StepLayout>
  );
}
