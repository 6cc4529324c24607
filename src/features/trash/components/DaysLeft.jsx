import { useTranslation } from 'react-i18next';

import { Typography } from '../../../shared/components/Typography';
import { countDaysLeft } from '../../../shared/database/trash/trashItems';

const WARNING_DAY_COUNT = 3;

/** An item that is due stays restorable until the next daily purge, so it still shows one day. */
export function getDisplayedDayCount(deletedAt) {
  return Math.max(1, countDaysLeft(deletedAt));
}

export function DaysLeft({ deletedAt, className }) {
  const { t } = useTranslation('trash');
  const count = getDisplayedDayCount(deletedAt);
  const isDueSoon = count <= WARNING_DAY_COUNT;
  return (
    <Typography
      variant="caption"
      color={isDueSoon ? 'danger' : 'textMuted'}
      isStrong={isDueSoon}
      maxFontSizeMultiplier={1.4}
      className={className}
    >
      {t('daysLeft', { count })}
    </Typography>
  );
}
