import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { LoadErrorNotice } from '../../../shared/components/LoadErrorNotice';
import { Typography } from '../../../shared/components/Typography';
import { parseDate } from '../../../shared/lib/dates';
import { useHolidays } from '../../almanac/queries/holidayQueries';
import { useMonthSummary } from '../queries/calendarQueries';

/** Says so when the grid of `month` lacks its entries or its holidays. */
export function MonthStatus({ month }) {
  const { t } = useTranslation('calendar');
  const { isUnavailable } = useHolidays(parseDate(month).year);
  const { isError, refetch } = useMonthSummary(month);

  if (isError) {
    return <LoadErrorNotice message={t('loadFailed')} onRetry={refetch} />;
  }
  if (!isUnavailable) return null;
  return (
    <View className="flex-row items-center justify-center gap-1.5 px-screenMargin pt-0.5">
      <Icon icon={CloudOff} color="textMuted" size={13} />
      <Typography
        accessibilityLiveRegion="polite"
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={1.3}
      >
        {t('almanac:holidaysUnavailable')}
      </Typography>
    </View>
  );
}
