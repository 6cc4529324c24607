import { View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { Typography } from '../../../shared/components/Typography';

const TILE_CLASSES = {
  accent: 'bg-accentMuted',
  success: 'bg-surfaceMuted',
  danger: 'bg-surfaceMuted',
};

export function IconRow({ icon, iconColor = 'accent', title, description, className = '' }) {
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <View
        className={`h-11 w-11 items-center justify-center rounded-xl ${TILE_CLASSES[iconColor]}`}
      >
        <Icon icon={icon} color={iconColor} />
      </View>
      <View className="flex-1">
        <Typography isStrong>{title}</Typography>
        {description ? (
          <Typography variant="caption" color="textMuted">
            {description}
          </Typography>
        ) : null}
      </View>
    </View>
  );
}
