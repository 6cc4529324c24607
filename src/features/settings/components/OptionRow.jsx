import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components/ListRow';
import { MenuSheet } from '../../../shared/components/MenuSheet';
import { useSetting } from '../../../shared/stores/settingsStore';
import { changeSetting } from '../lib/changeSetting';

/** A row that shows the value of `settingKey` and opens a sheet of its `options`. */
export function OptionRow({ settingKey, options }) {
  const { t } = useTranslation('settings');
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = useSetting(settingKey);
  const label = t(`${settingKey}.label`);
  const formatOption = (option) => t(`${settingKey}.options.${option}`);

  return (
    <>
      <ListRow label={label} value={formatOption(selectedOption)} onPress={() => setIsOpen(true)} />
      <MenuSheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={options.map((option) => ({
          id: option,
          label: formatOption(option),
          isSelected: option === selectedOption,
          onPress: () => changeSetting(settingKey, option),
        }))}
      />
    </>
  );
}
