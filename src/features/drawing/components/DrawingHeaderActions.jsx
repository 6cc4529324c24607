import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../../shared/components/IconButton';
import { Typography } from '../../../shared/components/Typography';

export function DrawingHeaderActions({ editor }) {
  const { t } = useTranslation('drawing');
  const canUndo = useStore(editor.store, (state) => state.undoStack.length > 0);
  const canRedo = useStore(editor.store, (state) => state.redoStack.length > 0);
  const { undoChange, redoChange } = editor.store.getState();
  return (
    <View className="flex-row items-center">
      <IconButton icon={Undo2} label={t('undo')} isDisabled={!canUndo} onPress={undoChange} />
      <IconButton icon={Redo2} label={t('redo')} isDisabled={!canRedo} onPress={redoChange} />
      <Pressable
        role="button"
        aria-label={t('done')}
        onPress={() => editor.stopDrawing()}
        className="ml-1 mr-3 min-h-minTouchTarget justify-center active:opacity-70"
      >
        <View className="min-h-8 justify-center rounded-chip bg-text px-3.5">
          <Typography variant="caption" color="surface" isStrong>
            {t('done')}
          </Typography>
        </View>
      </Pressable>
    </View>
  );
}
