import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/ListSection';
import { Toggle } from '../../../shared/components/Toggle';
import { useBackupCommand } from '../queries/backupQueries';

const OPTION_KEYS = ['isEnabled', 'isWifiOnly'];

export function BackupOptions({ state }) {
  const { t } = useTranslation('backup');
  const updateOptions = useBackupCommand('updateOptions');
  return (
    <ListSection title={t('options.title')}>
      {OPTION_KEYS.map((key) => (
        <ListRow key={key} label={t(`options.${key}`)}>
          <Toggle
            label={t(`options.${key}`)}
            isOn={state[key]}
            onChange={(isOn) => updateOptions.mutate({ [key]: isOn })}
          />
        </ListRow>
      ))}
    </ListSection>
  );
}
