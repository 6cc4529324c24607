import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '../../../shared/components/Chip';
import { DatePickerSheet } from '../../../shared/components/DatePickerSheet';
import { IconButton } from '../../../shared/components/IconButton';
import { OverflowMenu } from '../../../shared/components/OverflowMenu';
import { TitleHeader } from '../../../shared/components/TitleHeader';
import { useButtonLayout } from '../../../shared/hooks/useButtonLayout';
import { useDateFormat } from '../../../shared/hooks/useDateFormat';
import { getMonth, getToday } from '../../../shared/lib/dates';
import { formatYearCaption } from '../../almanac/lib/eraYear';

const MIN_FULL_TITLE_WIDTH = 360;
const MAX_TODAY_CHIP_FONT_SCALE = 1.15;

export function CalendarHeader({ month, onChangeMonth }) {
  const { t } = useTranslation('calendar');
  const { formatDate, language } = useDateFormat();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { visibleButtons, hiddenButtons } = useButtonLayout('homeButtons', {
    today: () => onChangeMonth(getMonth(getToday())),
    search: () => navigation.navigate('Search'),
    media: () => navigation.navigate('Media'),
    trash: () => navigation.navigate('Trash'),
  });

  function confirmMonth(selectedMonth) {
    setIsPickerOpen(false);
    onChangeMonth(selectedMonth);
  }

  return (
    <>
      <TitleHeader
        caption={formatYearCaption(month, language)}
        title={formatDate(month, width / fontScale < MIN_FULL_TITLE_WIDTH ? 'shortMonth' : 'month')}
        titleLabel={t('chooseMonthLabel', { month: formatDate(month, 'yearMonth') })}
        onPressTitle={() => setIsPickerOpen(true)}
      >
        {visibleButtons.map(({ id, icon, label, onPress }) =>
          id === 'today' && fontScale <= MAX_TODAY_CHIP_FONT_SCALE ? (
            <View key={id} className="px-1">
              <Chip label={label} isOutlined onPress={onPress} />
            </View>
          ) : (
            <IconButton key={id} icon={icon} label={label} onPress={onPress} />
          ),
        )}
        <OverflowMenu items={hiddenButtons} />
      </TitleHeader>
      <DatePickerSheet
        title={t('chooseMonth')}
        hasDay={false}
        initialValue={month}
        isOpen={isPickerOpen}
        onConfirm={confirmMonth}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
