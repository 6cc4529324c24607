import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton } from '../../../shared/components/IconButton';

/** The body's undo and redo. Renders nothing until the first edit. */
export function HistoryButtons({ bridge }) {
  const { t } = useTranslation('notes');
  const canUndo = useStore(bridge.store, (state) => state.canUndo);
  const canRedo = useStore(bridge.store, (state) => state.canRedo);
  if (!canUndo && !canRedo) return null;
  return (
    <>
      <IconButton
        icon={Undo2}
        label={t('formats.undo')}
        isDisabled={!canUndo}
        onPress={() => bridge.applyFormat('undo')}
      />
      <IconButton
        icon={Redo2}
        label={t('formats.redo')}
        isDisabled={!canRedo}
        onPress={() => bridge.applyFormat('redo')}
      />
    </>
  );
}
