import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildMascotSvg } from '../lib/mascotSvg';
import { useTheme } from '../styles/theme';

/** `pose` is happy, sleeping, worried or searching. */
export function Mascot({ pose = 'happy', size = 140 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <SvgXml xml={buildMascotSvg(pose, colors)} width={size} height={size} />
    </View>
  );
}
