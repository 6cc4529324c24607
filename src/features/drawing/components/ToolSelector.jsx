import Eraser from 'lucide-react-native/icons/eraser';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { Typography } from '../../../shared/components/Typography';

const TOOL_ICONS = { pen: PenLine, eraser: Eraser };

export function ToolSelector({ selectedTool, hasLabel, onSelect }) {
  const { t } = useTranslation('drawing');
  return (
    <View role="radiogroup" aria-label={t('tool')} className="flex-row gap-1.5">
      {Object.entries(TOOL_ICONS).map(([tool, icon]) => {
        const isSelected = tool === selectedTool;
        return (
          <Pressable
            key={tool}
            role="radio"
            aria-label={t(tool)}
            aria-checked={isSelected}
            onPress={() => onSelect(tool)}
            className="min-h-minTouchTarget justify-center active:opacity-60"
          >
            <View
              className={`min-h-[38px] flex-row items-center gap-1.5 rounded-chip px-3 ${isSelected ? 'bg-accent' : 'bg-surfaceMuted'}`}
            >
              <Icon icon={icon} size={20} color={isSelected ? 'onAccent' : 'text'} />
              {isSelected && hasLabel && (
                <Typography variant="label" color="onAccent" isStrong>
                  {t(tool)}
                </Typography>
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
