import { View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { Typography } from '../../../shared/components/Typography';

/** An icon on a tile, beside a title and a description. `color` is a theme colour name. */
export function IconSummary({ icon, color = 'accent', title, description }) {
  const tileClass = color === 'accent' ? 'bg-accentMuted' : 'bg-surfaceMuted';
  return (
    <View accessible className="flex-row items-center gap-3.5">
      <View className={`h-11 w-11 items-center justify-center rounded-thumbnail ${tileClass}`}>
        <Icon icon={icon} color={color} />
      </View>
      <View className="flex-1">
        <Typography variant="heading">{title}</Typography>
        {description ? (
          <Typography variant="caption" color="textMuted">
            {description}
          </Typography>
        ) : null}
      </View>
    </View>
  );
}
