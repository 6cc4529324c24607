import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from './Typography';

const COUNT_KEYS = ['entries', 'notes', 'photos', 'folders'];

export function RecordCounts({ counts }) {
  const { t, i18n } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {COUNT_KEYS.map((key) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={`${t(`counts.${key}`)}: ${counts[key]}`}
          className="min-w-[25%] grow items-center"
        >
          <Typography variant="title">{counts[key].toLocaleString(i18n.language)}</Typography>
          <Typography variant="caption" color="textMuted">
            {t(`counts.${key}`)}
          </Typography>
        </View>
      ))}
    </View>
  );
}
