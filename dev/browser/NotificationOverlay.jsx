import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../src/shared/components/Button';
import { IconButton } from '../../src/shared/components/IconButton';
import { Mascot } from '../../src/shared/components/Mascot';
import { Typography } from '../../src/shared/components/Typography';
import { useSetting } from '../../src/shared/stores/settingsStore';
import { ThemeScope } from '../../src/shared/styles/theme';

function NotificationBanner({ notifier, request: { id, title, body, snoozeMinutes } }) {
  const { t } = useTranslation('reminders');
  return (
    <View
      role="alertdialog"
      aria-label={title}
      className="gap-2 rounded-card border border-border bg-surface p-3 shadow-lg"
    >
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={title}
          onPress={() => notifier.sendResponse(id, 'open')}
          className="flex-1 flex-row items-center gap-2 active:opacity-60"
        >
          <Mascot size={44} />
          <View className="flex-1">
            <Typography variant="label" isStrong numberOfLines={2}>
              {title}
            </Typography>
            <Typography variant="caption" color="textMuted">
              {body}
            </Typography>
          </View>
        </Pressable>
        <IconButton
          icon={X}
          size={18}
          color="textMuted"
          label={t('close')}
          onPress={() => notifier.cancel(id)}
        />
      </View>
      <Button
        variant="muted"
        label={t('snoozeAction', { minutes: snoozeMinutes })}
        onPress={() => notifier.sendResponse(id, 'snooze')}
      />
    </View>
  );
}

/** Shows the delivered notifications above the app, as a phone's system banners do. */
export function NotificationOverlay({ notifier }) {
  const themeName = useSetting('theme');
  const requests = useStore(notifier.store, (state) => state.delivered);
  if (requests.length === 0) return null;
  return (
    <ThemeScope name={themeName} className="absolute inset-x-2 top-2 gap-2">
      {requests.map((request) => (
        <NotificationBanner key={request.id} notifier={notifier} request={request} />
      ))}
    </ThemeScope>
  );
}
