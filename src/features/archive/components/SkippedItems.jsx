import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/ListSection';
import { Sheet } from '../../../shared/components/Sheet';
import { Typography } from '../../../shared/components/Typography';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { MAX_YEAR, MIN_YEAR } from '../../../shared/lib/dates';
import { MAX_TEXT_LENGTH } from '../../../shared/lib/limits';
import { MAX_PHOTO_MEGABYTES } from '../lib/archiveLimits';
import { groupSkippedItems } from '../lib/import/importSummary';

const PAGE_SIZE = 100;
const LIMITS = {
  megabytes: MAX_PHOTO_MEGABYTES,
  characters: MAX_TEXT_LENGTH,
  minYear: MIN_YEAR,
  maxYear: MAX_YEAR,
};

function SkippedItemList({ reason, items }) {
  const { t } = useTranslation('archive');
  const { formatDate } = useDateFormat();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <Typography variant="label" color="textMuted" className="mb-2">
        {t(`skipped.reasons.${reason}.description`, LIMITS)}
      </Typography>
      {items.slice(0, visibleCount).map(({ date, name, count }) => (
        <Typography key={date ?? name} variant="label" className="py-1.5">
          {date ? formatDate(date, 'fullDateWeekday') : name || t('skipped.untitled')}
          {count > 1 ? ` × ${count}` : ''}
        </Typography>
      ))}
      {items.length > visibleCount && (
        <Button
          variant="muted"
          label={t('skipped.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          className="mt-2"
        />
      )}
    </>
  );
}

/** A row for each reason, which opens the dates and the titles that it concerns. */
export function SkippedItems({ skippedItems }) {
  const { t } = useTranslation('archive');
  const [sheet, setSheet] = useState({ isOpen: false, group: null });
  if (skippedItems.length === 0) return null;
  return (
    <>
      <ListSection title={t('skipped.title')}>
        {groupSkippedItems(skippedItems).map((group) => (
          <ListRow
            key={group.reason}
            label={t(`skipped.reasons.${group.reason}.label`, LIMITS)}
            value={t('itemCount', { value: group.count })}
            onPress={() => setSheet({ isOpen: true, group })}
          />
        ))}
      </ListSection>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        caption={t('skipped.title')}
        title={sheet.group && t(`skipped.reasons.${sheet.group.reason}.label`, LIMITS)}
      >
        {sheet.group && <SkippedItemList {...sheet.group} />}
      </Sheet>
    </>
  );
}
