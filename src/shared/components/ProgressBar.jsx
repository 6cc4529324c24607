import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from './Typography';

/** A bar with `label` and "completed / total" below it. */
export function ProgressBar({ label, completedCount, totalCount }) {
  const { i18n } = useTranslation();
  const percent =
    totalCount > 0 ? Math.min(100, Math.round((completedCount / totalCount) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <View className="flex-row justify-between gap-3">
        <Typography variant="label" className="shrink">
          {label}
        </Typography>
        {totalCount > 0 && (
          <Typography variant="label" color="textMuted">
            {completedCount.toLocaleString(i18n.language)} /{' '}
            {totalCount.toLocaleString(i18n.language)}
          </Typography>
        )}
      </View>
    </View>
  );
}
