import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { SkippedItems } from './SkippedItems';
import { StatusCard } from './StatusCard';
import { StepHint, StepLayout } from './StepLayout';
import { Button } from '../../../shared/components/Button';

export function ImportResult({ preview, summary, pickTask }) {
  const { t } = useTranslation('archive');
  const navigation = useNavigation();
  const { fileName, partNumber } = preview;
  const actions = (
    <>
      <Button label={t('done')} onPress={navigation.goBack} />
      <Button
        variant="text"
        label={t('import.importAnother')}
        isLoading={pickTask.isPending}
        onPress={pickTask.startTask}
      />
    </>
  );
  return (
    <StepLayout actions={actions}>
      <StatusCard
        icon={CircleCheck}
        color="success"
        title={t('import.finished')}
        description={fileName}
        counts={summary.counts}
      />
      {partNumber && <StepHint>{t('import.partHint', { partNumber })}</StepHint>}
      <SkippedItems skippedItems={summary.skippedItems} />
    </StepLayout>
  );
}
