import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Wheel } from './Wheel';
import { useDateFormat } from '../hooks/useDateFormat';
import {
  buildDate,
  buildMonth,
  countDaysInMonth,
  MAX_YEAR,
  MIN_YEAR,
  parseDate,
} from '../lib/dates';

const WHEEL_ORDERS = { ja: ['year', 'month', 'day'], en: ['month', 'day', 'year'] };

function buildOptions(firstValue, lastValue, formatLabel) {
  return Array.from({ length: lastValue - firstValue + 1 }, (_, index) => ({
    value: firstValue + index,
    label: formatLabel(firstValue + index),
  }));
}

function DateWheels({ initialValue, hasDay, confirmLabel, onConfirm }) {
  const { t } = useTranslation();
  const { formatDate, language } = useDateFormat();
  const [selection, setSelection] = useState(() => {
    const { year, monthNumber, day } = parseDate(initialValue);
    return { year, month: monthNumber, day };
  });
  const month = buildMonth(selection.year, selection.month);
  const dayCount = countDaysInMonth(month);
  const values = { ...selection, day: Math.min(selection.day, dayCount) };
  const options = useMemo(
    () => ({
      year: buildOptions(MIN_YEAR, MAX_YEAR, (year) => formatDate(buildMonth(year, 1), 'year')),
      month: buildOptions(1, 12, (number) =>
        formatDate(buildMonth(MAX_YEAR, number), hasDay ? 'shortMonth' : 'month'),
      ),
      day: buildOptions(1, dayCount, (day) => formatDate(buildDate(MAX_YEAR, 1, day), 'day')),
    }),
    [dayCount, formatDate, hasDay],
  );
  const units = WHEEL_ORDERS[language].filter((unit) => hasDay || unit !== 'day');

  return (
    <>
      <View className="mb-4 flex-row gap-2">
        {units.map((unit) => (
          <Wheel
            key={unit}
            label={t(`datePicker.${unit}`)}
            options={options[unit]}
            value={values[unit]}
            onChange={(value) => setSelection((previous) => ({ ...previous, [unit]: value }))}
          />
        ))}
      </View>
      <Button
        label={confirmLabel ?? t('done')}
        onPress={() => onConfirm(hasDay ? buildDate(values.year, values.month, values.day) : month)}
      />
    </>
  );
}

/** Wheels for a date, or for a month if `hasDay` is false. The caller closes it in `onConfirm`. */
export function DatePickerSheet({
  initialValue,
  hasDay = true,
  confirmLabel,
  onConfirm,
  ...sheetProps
}) {
  return (
    <Sheet canDragContent={false} {...sheetProps}>
      <DateWheels
        initialValue={initialValue}
        hasDay={hasDay}
        confirmLabel={confirmLabel}
        onConfirm={onConfirm}
      />
    </Sheet>
  );
}
