import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { StepHint, StepLayout } from './StepLayout';
import { Button } from '../../../shared/components/Button';

/** The step that shows while `task` runs. It keeps the screen on, since iOS suspends a locked app. */
export function RunningStep({ task, hint, children }) {
  const { t } = useTranslation('archive');
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <StepLayout actions={<Button variant="outlined" label={t('stop')} onPress={task.cancelTask} />}>
      {children}
      <StepHint>{hint}</StepHint>
    </StepLayout>
  );
}
