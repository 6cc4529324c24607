import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Typography } from './Typography';
import { useBackButton } from '../hooks/useBackButton';
import { dismissKeyboard } from '../lib/keyboard';
import { ThemeScope, useTheme } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';

function SheetBackdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('close')}
      accessibilityHint={t('close')}
    />
  );
}

/**
 * A bottom sheet as tall as its content. `children` are mounted only while it is open, in a portal
 * outside the screen's route context.
 */
export function Sheet({ isOpen, onClose, caption, title, canDragContent = true, children }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);

  useBackButton(isOpen, onClose);
  // A notification tap can open another screen underneath the sheet.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );
  useEffect(() => {
    // Calling dismiss() on a modal that is not presented blocks its next present().
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    dismissKeyboard();
    if (isOpen) modalRef.current.present();
    else modalRef.current.dismiss();
  }, [isOpen]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.gutter}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      enableContentPanningGesture={canDragContent}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={{ backgroundColor: theme.colors.surface }}
      handleComponent={SheetHandle}
      handleIndicatorStyle={{ backgroundColor: theme.colors.border }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        <ThemeScope
          name={theme.name}
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
        >
          <View
            className="px-screenMargin"
            style={{ paddingBottom: insets.bottom + spacing.gutter }}
          >
            {caption ? (
              <Typography variant="caption" color="textMuted">
                {caption}
              </Typography>
            ) : null}
            {title ? (
              <Typography role="heading" variant="title" className="mb-3">
                {title}
              </Typography>
            ) : null}
            {children}
          </View>
        </ThemeScope>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// The library's own background and handle carry untranslated accessibility labels.
function SheetBackground({ style }) {
  const corners = { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet };
  return <View style={[style, corners]} />;
}

function SheetHandle({ indicatorStyle }) {
  return (
    <View className="items-center pb-4 pt-2.5">
      <View className="h-1 w-11 rounded-full" style={indicatorStyle} />
    </View>
  );
}
