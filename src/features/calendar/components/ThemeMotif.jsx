import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../shared/styles/theme';

const HEADER_HEIGHT = 64;
const HEADER_PADDING = 10;
const MIN_WIDTH_WITH_GAP = 375;

const MOTIFS = {
  sakura: { path: 'M0 10C-8 4-8-5-3-10L0-6.5L3-10C8-5 8 4 0 10Z', opacity: 0.18, isRotated: true },
  nightview: { path: 'M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8Z', opacity: 0.55, isRotated: false },
  forest: {
    path: 'M0-11C7-5 7 4 .5 8V12H-.5V8C-7 4-7-5 0-11ZM0-5L-.6 7H.6Z',
    opacity: 0.2,
    isRotated: true,
  },
};

// `x` is a fraction of the width. `y` is a fraction of the height above the header's content.
const TOP_PLACEMENTS = [
  { x: 0.31, y: 0.34, scale: 0.75, degrees: 20 },
  { x: 0.4, y: 0.7, scale: 1, degrees: 70 },
  { x: 0.5, y: 0.28, scale: 0.9, degrees: -60 },
  { x: 0.59, y: 0.66, scale: 0.6, degrees: 35 },
  { x: 0.69, y: 0.34, scale: 0.95, degrees: -35 },
  { x: 0.77, y: 0.8, scale: 0.5, degrees: 10 },
];

// These fill the gap between the title and the buttons. `offset` is added to `y`, in points.
const GAP_PLACEMENTS = [
  { x: 0.44, y: 1, offset: 16, scale: 0.8, degrees: 50 },
  { x: 0.4, y: 1, offset: 38, scale: 0.55, degrees: -45 },
];

/** The petals, stars or leaves behind the calendar's header. Light and dark have none. */
export function ThemeMotif() {
  const { name, colors } = useTheme();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const motif = MOTIFS[name];
  if (!motif) return null;
  const placements = [...TOP_PLACEMENTS, ...(width >= MIN_WIDTH_WITH_GAP ? GAP_PLACEMENTS : [])];
  return (
    <View aria-hidden pointerEvents="none" className="absolute left-0 top-0">
      <Svg width={width} height={top + HEADER_HEIGHT}>
        {placements.map(({ x, y, offset = 0, scale, degrees }, index) => (
          <Path
            key={index}
            d={motif.path}
            fill={colors.accent}
            fillOpacity={motif.opacity}
            transform={`translate(${x * width} ${y * (top + HEADER_PADDING) + offset}) rotate(${motif.isRotated ? degrees : 0}) scale(${scale})`}
          />
        ))}
      </Svg>
    </View>
  );
}
