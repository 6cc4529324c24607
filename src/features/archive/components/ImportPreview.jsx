import FileArchive from 'lucide-react-native/icons/file-archive';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { SkippedItems } from './SkippedItems';
import { StatusCard } from './StatusCard';
import { StepHint, StepLayout } from './StepLayout';
import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/ListSection';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { hasAdditions } from '../lib/import/importSummary';

const DETAIL_COUNT_KEYS = ['otherCount', 'mergedDayCount', 'existingCount'];

function PreviewDetails({ preview, canImport }) {
  const { t } = useTranslation('archive');
  const { formatDate } = useDateFormat();
  const { format, partNumber, firstDate, lastDate } = preview;
  const formatName = t(`import.formats.${format}.name`);
  return (
    <ListSection title={t('import.detailsTitle')}>
      <ListRow
        label={t('import.details.format')}
        value={partNumber ? t('import.details.part', { formatName, partNumber }) : formatName}
      />
      {firstDate && (
        <ListRow label={t('import.details.firstDate')} value={formatDate(firstDate, 'fullDate')} />
      )}
      {lastDate && (
        <ListRow label={t('import.details.lastDate')} value={formatDate(lastDate, 'fullDate')} />
      )}
      {DETAIL_COUNT_KEYS.filter((key) => preview[key] > 0).map((key) => (
        <ListRow
          key={key}
          label={t(`import.details.${key}.label`)}
          description={t(`import.details.${key}.description`)}
          value={t('itemCount', { value: preview[key] })}
        />
      ))}
      {preview.hasSettings && canImport && (
        <ListRow
          label={t('import.details.settings.label')}
          description={t('import.details.settings.description')}
        />
      )}
    </ListSection>
  );
}

export function ImportPreview({ preview, pickTask, onImport }) {
  const { t } = useTranslation('archive');
  const canImport = hasAdditions(preview);
  const actions = (
    <>
      {canImport && (
        <Button label={t('import.start')} isDisabled={pickTask.isPending} onPress={onImport} />
      )}
      <Button
        variant={canImport ? 'text' : 'primary'}
        label={t('import.chooseAnother')}
        isLoading={pickTask.isPending}
        onPress={pickTask.startTask}
      />
    </>
  );
  return (
    <StepLayout actions={actions}>
      <StatusCard
        icon={canImport ? FileArchive : Info}
        title={t(canImport ? 'import.previewTitle' : 'import.nothingNew')}
        description={preview.fileName}
        counts={canImport && preview.counts}
      />
      <SkippedItems skippedItems={preview.skippedItems} />
      <PreviewDetails preview={preview} canImport={canImport} />
      {preview.format === 'dayOne' && <StepHint>{t('import.dayOneHint')}</StepHint>}
    </StepLayout>
  );
}
