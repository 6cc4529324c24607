import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { ReorderableList } from '../../../shared/components/ReorderableList';
import { Screen } from '../../../shared/components/Screen';
import { Toggle } from '../../../shared/components/Toggle';
import { Typography } from '../../../shared/components/Typography';
import { useButtonLayout } from '../../../shared/hooks/useButtonLayout';
import { DEFAULT_SETTINGS } from '../../../shared/stores/settingsSchema';
import { showErrorToast, showToast } from '../../../shared/stores/toastStore';
import { setButtonVisibility } from '../lib/buttonLayout';
import { changeSetting } from '../lib/changeSetting';

// A section's id is its setting key.
function ButtonRow({ button, section }) {
  const { t } = useTranslation('settings');

  function changeVisibility(visible) {
    try {
      changeSetting(section.id, setButtonVisibility(section.items, button.id, visible));
    } catch (error) {
      showErrorToast(error);
    }
  }

  const color = button.visible ? 'text' : 'textMuted';
  return (
    <View className="min-h-[52px] flex-row items-center gap-3 pl-gutter">
      <Icon icon={button.icon} color={color} />
      <Typography variant="label" color={color} className="flex-1 py-2.5">
        {button.label}
      </Typography>
      <Toggle
        label={t('buttonLayout.show', { name: button.label })}
        isOn={button.visible}
        onChange={changeVisibility}
      />
    </View>
  );
}

export function ButtonLayoutScreen() {
  const { t } = useTranslation('settings');
  const { buttons: homeButtons } = useButtonLayout('homeButtons');
  const { buttons: editorButtons } = useButtonLayout('editorButtons');
  const sections = [
    { id: 'homeButtons', title: t('buttonLayout.home'), items: homeButtons },
    { id: 'editorButtons', title: t('buttonLayout.editor'), items: editorButtons },
  ];

  function resetLayouts() {
    sections.forEach(({ id }) => changeSetting(id, DEFAULT_SETTINGS[id]));
    showToast(t('buttonLayout.resetDone'), {
      label: t('undo'),
      onPress: () => sections.forEach(({ id, items }) => changeSetting(id, items)),
    });
  }

  return (
    <Screen>
      <NavigationHeader title={t('routes.ButtonLayout')} />
      <ReorderableList
        sections={sections}
        getItemLabel={(button) => button.label}
        renderItem={(button, section) => <ButtonRow button={button} section={section} />}
        onReorder={changeSetting}
        header={
          <Typography variant="caption" color="textMuted" className="px-6">
            {t('buttonLayout.hint')}
          </Typography>
        }
        footer={
          <Button
            variant="text"
            label={t('buttonLayout.reset')}
            onPress={resetLayouts}
            className="mt-3"
          />
        }
      />
    </Screen>
  );
}
