import { useTranslation } from 'react-i18next';

import { LinkRow } from './LinkRow';
import { OptionRow } from './OptionRow';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/ListSection';
import { Toggle } from '../../../shared/components/Toggle';
import { WEEK_STARTS } from '../../../shared/stores/settingsSchema';
import { useSetting } from '../../../shared/stores/settingsStore';
import { changeSetting } from '../lib/changeSetting';
import { getCountryName } from '../lib/countries';

export function CalendarSection() {
  const { t, i18n } = useTranslation('settings');
  const calendarStyle = useSetting('calendarStyle');
  const holidayCountry = useSetting('holidayCountry');
  const showRokuyo = useSetting('showRokuyo');
  return (
    <ListSection title={t('sections.calendar')}>
      <LinkRow routeName="CalendarStyle" value={t(`calendarStyles.${calendarStyle}.name`)} />
      <OptionRow settingKey="weekStart" options={WEEK_STARTS} />
      <LinkRow routeName="HolidayCountry" value={getCountryName(holidayCountry, i18n.language)} />
      <ListRow label={t('showRokuyo')}>
        <Toggle
          label={t('showRokuyo')}
          isOn={showRokuyo}
          onChange={(isOn) => changeSetting('showRokuyo', isOn)}
        />
      </ListRow>
    </ListSection>
  );
}
