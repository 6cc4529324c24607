import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../shared/styles/tokens';
import { DrawingCanvas } from '../../drawing/components/DrawingCanvas';
import { getCaretScrollOffset } from '../lib/caretScroll';

/**
 * Scrolls `header`, the body (`children`) and the drawing as one page. A keyboard-aware scroll view
 * cannot see a WebView's caret, so this one follows the caret that the bridge reports.
 */
export function NoteScrollView({ bridge, drawingEditor, header, children }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [viewportHeight, setViewportHeight] = useState(0);
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const headerHeightRef = useRef(0);
  const { isDrawing } = drawingEditor;
  const coveredHeight = isDrawing ? 0 : Math.max(0, keyboardHeight - insets.bottom);

  function scrollToInput() {
    const { caret } = bridge.store.getState();
    if (isDrawing) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    } else if (caret) {
      const y = getCaretScrollOffset({
        caretTop: headerHeightRef.current + caret.top,
        caretBottom: headerHeightRef.current + caret.bottom,
        offset: offsetRef.current,
        visibleHeight: viewportHeight - coveredHeight,
      });
      if (y !== offsetRef.current) scrollViewRef.current?.scrollTo({ y, animated: false });
    }
  }

  const handleInputMove = useEffectEvent(scrollToInput);
  useEffect(() => {
    handleInputMove();
    return bridge.store.subscribe(({ caret }, previousState) => {
      if (caret !== previousState.caret) handleInputMove();
    });
  }, [bridge, viewportHeight, coveredHeight, isDrawing]);

  return (
    <ScrollView
      ref={scrollViewRef}
      scrollEnabled={!isDrawing}
      keyboardShouldPersistTaps="always"
      keyboardDismissMode="interactive"
      // Android's stretch effect can crash a WebView that is scrolled out of view.
      overScrollMode="never"
      scrollEventThrottle={16}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: coveredHeight }}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={scrollToInput}
    >
      <View
        className="px-screenMargin"
        onLayout={({ nativeEvent }) => {
          headerHeightRef.current = nativeEvent.layout.height;
        }}
      >
        {header}
      </View>
      {children}
      {(isDrawing || drawingEditor.hasStrokes) && (
        <View className="px-screenMargin pb-gutter">
          <DrawingCanvas editor={drawingEditor} viewportHeight={viewportHeight - spacing.gutter} />
        </View>
      )}
      <Pressable accessible={false} focusable={false} onPress={bridge.focusBody} className="grow" />
    </ScrollView>
  );
}
