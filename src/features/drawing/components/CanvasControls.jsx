import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../shared/components/Chip';
import { IconButton } from '../../../shared/components/IconButton';

/** `onScroll` receives -1 for up and 1 for down. */
export function CanvasControls({ canScrollUp, canScrollDown, onScroll, onExtend }) {
  const { t } = useTranslation('drawing');
  return (
    <View className="flex-row items-center">
      <View className="flex-1 items-start">
        <Chip label={t('extend')} icon={Plus} color="textMuted" isOutlined onPress={onExtend} />
      </View>
      {(canScrollUp || canScrollDown) && (
        <>
          <IconButton
            icon={ChevronUp}
            label={t('scrollUp')}
            isDisabled={!canScrollUp}
            onPress={() => onScroll(-1)}
          />
          <IconButton
            icon={ChevronDown}
            label={t('scrollDown')}
            isDisabled={!canScrollDown}
            onPress={() => onScroll(1)}
          />
        </>
      )}
    </View>
  );
}
