import { View } from 'react-native';

import { folderColors } from '../../../shared/styles/tokens';

export function FolderDot({ color, size = 14 }) {
  return (
    <View
      className="rounded-full"
      style={{ width: size, height: size, backgroundColor: folderColors[color] }}
    />
  );
}
