import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../shared/styles/theme';
import { buildMarkerPaths, buildRulePath } from '../lib/gridPaths';
import { DAYS_PER_WEEK } from '../lib/monthLayout';

const DASH_PATTERN = [3, 3];

/** Draws the rules and all markers of a grid as one SVG, which replaces up to four per cell. */
export function GridOverlay({ weeks, appearance }) {
  const { colors } = useTheme();
  const paths = {
    rule: buildRulePath(weeks.length, appearance),
    ...buildMarkerPaths(weeks, appearance),
  };
  const layerProps = {
    rule:
      appearance.rules === 'dashedRows'
        ? { stroke: colors.textMuted, strokeOpacity: 0.6, strokeDasharray: DASH_PATTERN }
        : { stroke: colors.border },
    badge: { fill: colors.surface },
    entry: { fill: colors.accent },
    icon: { stroke: colors.textMuted, strokeLinecap: 'round', strokeLinejoin: 'round' },
    milestone: { fill: colors.success },
  };
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg
        width={appearance.columnWidth * DAYS_PER_WEEK}
        height={appearance.rowHeight * weeks.length}
      >
        {Object.entries(layerProps).map(([layer, props]) =>
          paths[layer] ? <Path key={layer} d={paths[layer]} fill="none" {...props} /> : null,
        )}
      </Svg>
    </View>
  );
}
