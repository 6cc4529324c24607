import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Folder from 'lucide-react-native/icons/folder';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DaysLeft, getDisplayedDayCount } from './DaysLeft';
import { CardRow } from '../../../shared/components/CardRow';
import { Icon } from '../../../shared/components/Icon';
import { PhotoThumbnail } from '../../../shared/components/PhotoThumbnail';
import { Typography } from '../../../shared/components/Typography';
import { useTrashItemTitle } from '../hooks/useTrashItemTitle';

const TYPE_ICONS = { entry: CalendarDays, note: NotebookPen, folder: Folder };

export function TrashRow({ type, record, noteCount, isFirst, isLast }) {
  const { t } = useTranslation('trash');
  const navigation = useNavigation();
  const title = useTrashItemTitle(type, record);
  const typeLabel = t(`types.${type}`, { count: noteCount });
  const daysLeftLabel = t('daysLeft', { count: getDisplayedDayCount(record.deletedAt) });
  return (
    <CardRow
      label={[title, typeLabel, daysLeftLabel].join(', ')}
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => navigation.push('TrashPreview', { type, id: record.id })}
      className="flex-row items-center gap-3"
    >
      {type === 'photo' ? (
        <PhotoThumbnail photoId={record.id} className="h-11 w-11 rounded-thumbnail" />
      ) : (
        <View className="h-11 w-11 items-center justify-center rounded-thumbnail bg-surfaceMuted">
          <Icon icon={TYPE_ICONS[type]} color="textMuted" size={20} />
        </View>
      )}
      <View className="flex-1">
        <Typography variant="label" isStrong numberOfLines={3}>
          {title}
        </Typography>
        <Typography variant="caption" color="textMuted">
          {typeLabel}
        </Typography>
      </View>
      <DaysLeft deletedAt={record.deletedAt} />
    </CardRow>
  );
}
