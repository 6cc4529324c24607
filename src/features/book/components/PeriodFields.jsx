import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../shared/components/Chip';
import { DatePickerSheet } from '../../../shared/components/DatePickerSheet';
import { ListRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/ListSection';
import { MenuSheet } from '../../../shared/components/MenuSheet';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { getToday, parseDate } from '../../../shared/lib/dates';
import {
  buildDefaultPeriods,
  buildMonthPeriod,
  buildYearPeriod,
  PERIOD_KINDS,
  setRangeBoundary,
} from '../lib/bookPeriod';
import { useEntryYears } from '../queries/bookQueries';

function DateField({ label, date, hasDay, onChange }) {
  const { formatDate } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(value) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <ListRow
        label={label}
        value={formatDate(date, hasDay ? 'fullDate' : 'yearMonth')}
        onPress={() => setIsOpen(true)}
      />
      <DatePickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        hasDay={hasDay}
        initialValue={date}
        onConfirm={confirmValue}
      />
    </>
  );
}

function YearField({ label, date, onChange }) {
  const { formatDate } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { data: entryYears = [] } = useEntryYears();
  const selectedYear = parseDate(date).year;
  const years = [...new Set([selectedYear, ...entryYears])].sort((first, second) => second - first);
  return (
    <>
      <ListRow label={label} value={formatDate(date, 'year')} onPress={() => setIsOpen(true)} />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        items={years.map((year) => ({
          id: year,
          label: formatDate(buildYearPeriod(year).startDate, 'year'),
          isSelected: year === selectedYear,
          onPress: () => onChange(year),
        }))}
      />
    </>
  );
}

export function PeriodFields({ period, onChange }) {
  const { t } = useTranslation('book');
  return (
    <ListSection>
      <View
        role="radiogroup"
        aria-label={t('period')}
        className="flex-row flex-wrap gap-x-2 px-gutter py-2.5"
      >
        {PERIOD_KINDS.map((kind) => (
          <Chip
            key={kind}
            size="large"
            label={t(`kinds.${kind}`)}
            isSelected={kind === period.kind}
            onPress={() => kind !== period.kind && onChange(buildDefaultPeriods(getToday())[kind])}
          />
        ))}
      </View>
      {period.kind === 'month' && (
        <DateField
          label={t('fields.month')}
          date={period.startDate}
          hasDay={false}
          onChange={(month) => onChange(buildMonthPeriod(month))}
        />
      )}
      {period.kind === 'year' && (
        <YearField
          label={t('fields.year')}
          date={period.startDate}
          onChange={(year) => onChange(buildYearPeriod(year))}
        />
      )}
      {period.kind === 'range' &&
        ['startDate', 'endDate'].map((boundary) => (
          <DateField
            key={boundary}
            label={t(`fields.${boundary}`)}
            date={period[boundary]}
            hasDay
            onChange={(date) => onChange(setRangeBoundary(period, boundary, date))}
          />
        ))}
    </ListSection>
  );
}
