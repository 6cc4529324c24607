import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { EntryHeading } from './EntryHeading';
import { EDITOR_TOOLBAR_HEIGHT } from '../../../shared/components/EditorToolbar';
import { UncontrolledTextInput } from '../../../shared/components/UncontrolledTextInput';
import { getToday } from '../../../shared/lib/dates';
import { DrawingCanvas } from '../../drawing/components/DrawingCanvas';
import { PhotoStrip } from '../../photos/components/PhotoStrip';

const CARET_MARGIN = 32;
const CONTENT_STYLE = { flexGrow: 1 };
const CANVAS_PADDING = { paddingTop: 4, paddingBottom: 12 };
const KEYBOARD_DISMISS_MODE = Platform.select({ ios: 'interactive', default: 'none' });

/** The entry's scrolling content. In drawing mode the canvas fills it, and it does not scroll. */
export function EntryBody({
  date,
  session,
  drawingEditor,
  photoButtons,
  onChangeText,
  onReminderPress,
}) {
  const { t } = useTranslation('diary');
  const scrollViewRef = useRef(null);
  const textInputRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(null);
  const { isDrawing } = drawingEditor;
  const canvasHeight =
    isDrawing && viewportHeight
      ? viewportHeight - CANVAS_PADDING.paddingTop - CANVAS_PADDING.paddingBottom
      : undefined;

  function scrollToCanvas() {
    if (isDrawing) scrollViewRef.current.scrollToEnd({ animated: false });
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={EDITOR_TOOLBAR_HEIGHT + CARET_MARGIN}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      scrollEnabled={!isDrawing}
      scrollsToTop={!isDrawing}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      contentContainerStyle={CONTENT_STYLE}
      onContentSizeChange={scrollToCanvas}
    >
      <View aria-hidden={isDrawing} collapsable={false} className="pb-3">
        <EntryHeading date={date} onReminderPress={onReminderPress} />
        <UncontrolledTextInput
          ref={textInputRef}
          aria-label={t('text')}
          multiline
          scrollEnabled={false}
          textAlignVertical="top"
          autoFocus={session.isNewEntry && date === getToday()}
          placeholder={t(date > getToday() ? 'futurePlaceholder' : 'placeholder')}
          defaultValue={session.initialText}
          onChangeText={onChangeText}
          className="min-h-[136px] px-screenMargin pb-4 pt-1.5 font-regular text-[16px] leading-[28px] text-text"
        />
        <PhotoStrip date={date} addButtons={photoButtons} />
      </View>
      <View className="px-screenMargin" style={CANVAS_PADDING}>
        <DrawingCanvas editor={drawingEditor} viewportHeight={canvasHeight} />
      </View>
      {/* A tap on the blank area below the content starts writing. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => textInputRef.current.focus()}
        className="grow"
      />
    </KeyboardAwareScrollView>
  );
}
