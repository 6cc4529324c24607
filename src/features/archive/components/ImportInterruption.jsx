import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';

import { StatusCard } from './StatusCard';
import { StepHint, StepLayout } from './StepLayout';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { getErrorMessage } from '../../../shared/i18n';

/** `error` is null if the user stopped the import. */
export function ImportInterruption({ fileName, error, onResume }) {
  const { t } = useTranslation('archive');
  return (
    <StepLayout actions={<Button label={t('import.resume')} onPress={onResume} />}>
      {error && <Notice icon={CircleAlert} message={getErrorMessage(error, t('import.failed'))} />}
      <StatusCard icon={CirclePause} title={t('import.stopped')} description={fileName} />
      <StepHint>{t('import.stoppedHint')}</StepHint>
    </StepLayout>
  );
}
