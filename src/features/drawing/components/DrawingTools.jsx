import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ColorSwatches } from './ColorSwatches';
import { ToolSelector } from './ToolSelector';
import { Typography } from '../../../shared/components/Typography';
import { useTheme } from '../../../shared/styles/theme';
import { penColors, spacing } from '../../../shared/styles/tokens';
import { MAX_PEN_WIDTH, MIN_PEN_WIDTH, usePenStore } from '../lib/penStore';

const SWATCH_ROW_WIDTH = penColors.length * spacing.minTouchTarget + 8;
const MAX_LABELED_FONT_SCALE = 1.3;

/** The bottom panel of drawing mode. */
export function DrawingTools({ editor }) {
  const { t } = useTranslation('drawing');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const pen = usePenStore();
  const tool = useStore(editor.store, (state) => state.tool);
  const { selectTool } = editor.store.getState();
  // Where eight touch targets do not fit in a row, they form two rows beside the other controls.
  const isNarrow = windowWidth < SWATCH_ROW_WIDTH;

  function updatePen(changes) {
    usePenStore.setState(changes);
    selectTool('pen');
  }

  const widthText = t('widthValue', { width: pen.width });
  const widthSlider = (
    <Slider
      // Slider passes its props straight to a native view, which does not read aria-* names.
      accessibilityLabel={t('width')}
      accessibilityValue={{ text: widthText }}
      minimumValue={MIN_PEN_WIDTH}
      maximumValue={MAX_PEN_WIDTH}
      step={1}
      value={pen.width}
      onValueChange={(width) => updatePen({ width })}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.accent}
      style={{ height: spacing.minTouchTarget }}
    />
  );

  return (
    <View
      role="toolbar"
      className={`border-t border-border bg-surface ${isNarrow ? 'flex-row pt-1' : 'gap-2 pt-3'}`}
      style={{ paddingBottom: insets.bottom + 6 }}
    >
      <View className={isNarrow ? 'flex-1 pl-2.5' : 'px-screenMargin'}>
        <View className={`flex-row items-center ${isNarrow ? '' : 'gap-3'}`}>
          <ToolSelector
            selectedTool={tool}
            hasLabel={!isNarrow && fontScale <= MAX_LABELED_FONT_SCALE}
            onSelect={selectTool}
          />
          {!isNarrow && <View className="flex-1">{widthSlider}</View>}
          <Typography
            maxFontSizeMultiplier={1.15}
            aria-hidden
            variant="caption"
            color="textMuted"
            className="min-w-9 shrink text-right"
          >
            {widthText}
          </Typography>
        </View>
        {isNarrow && widthSlider}
      </View>
      <ColorSwatches
        selectedColor={pen.color}
        onSelect={(color) => updatePen({ color })}
        className={isNarrow ? 'w-[178px]' : 'w-[94%] min-w-[354px] self-center'}
      />
    </View>
  );
}
