import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FolderDot } from './FolderDot';
import { Icon } from '../../../shared/components/Icon';
import { Typography } from '../../../shared/components/Typography';

export function FolderRow({ folder, onOpen, onOpenMenu }) {
  const { t } = useTranslation('notes');
  return (
    <Pressable
      role="button"
      aria-label={`${folder.name}, ${t('noteCount', { count: folder.noteCount })}`}
      accessibilityActions={[{ name: 'openMenu', label: t('more') }]}
      onAccessibilityAction={() => onOpenMenu()}
      onPress={() => onOpen()}
      onLongPress={() => onOpenMenu()}
      className="min-h-[60px] flex-row items-center gap-3 py-2 pl-gutter active:opacity-60"
    >
      <FolderDot color={folder.color} />
      <View className="flex-1 flex-row items-center gap-2">
        <Typography numberOfLines={2} className="shrink">
          {folder.name}
        </Typography>
        {folder.pinned && <Icon icon={Pin} color="textMuted" size={15} />}
      </View>
      <Typography variant="label" color="textMuted">
        {folder.noteCount}
      </Typography>
    </Pressable>
  );
}
