import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Skeleton } from '../../../shared/components/Skeleton';
import { useServices } from '../../../shared/hooks/useServices';
import { useTheme } from '../../../shared/styles/theme';
import editorPage from '../generated/editorPage.json';

const PAGE_SOURCE = { html: editorPage.html };
const LOADING_HEIGHT = 96;
// react-native-webview opens an address outside this list in the browser, without asking
// onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];

function isInlinePageRequest({ url }) {
  return url === 'about:blank';
}

/** The rich-text body: a WebView as tall as its content. */
export function NoteBodyEditor({ bridge, onBodyChange, onPhotoPress }) {
  const { t, i18n } = useTranslation('notes');
  const { WebView } = useServices();
  const { colors, colorScheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const height = useStore(bridge.store, (state) => state.height);
  const isLoaded = useStore(bridge.store, (state) => state.isLoaded);
  const [restartCount, setRestartCount] = useState(0);
  const webViewRef = useRef(null);
  const appearance = useMemo(
    () => ({ colors, colorScheme, fontScale, language: i18n.language }),
    [colors, colorScheme, fontScale, i18n.language],
  );

  useEffect(() => bridge.setAppearance(appearance), [bridge, appearance]);
  useLayoutEffect(() => bridge.disconnectPage, [bridge]);

  function handleMessage({ nativeEvent }) {
    const message = JSON.parse(nativeEvent.data);
    if (message.type === 'ready') {
      const labels = t('editor', { returnObjects: true });
      bridge.connectPage(webViewRef.current, { appearance, labels });
    } else {
      bridge.receiveMessage(message, { onBodyChange, onPhotoPress });
    }
  }

  // Android cannot reuse a WebView whose render process is gone, so a new key replaces it.
  function restartPage() {
    bridge.disconnectPage();
    setRestartCount((count) => count + 1);
  }

  return (
    <View style={{ height: height ?? LOADING_HEIGHT }}>
      <WebView
        key={restartCount}
        ref={webViewRef}
        source={PAGE_SOURCE}
        style={{ backgroundColor: colors.surface }}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isInlinePageRequest}
        allowsLinkPreview={false}
        dataDetectorTypes={['none']}
        scrollEnabled={false}
        overScrollMode="never"
        showsVerticalScrollIndicator={false}
        automaticallyAdjustContentInsets={false}
        setBuiltInZoomControls={false}
        // The page applies fontScale on both platforms; Android would apply it a second time.
        textZoom={100}
        hideKeyboardAccessoryView
        keyboardDisplayRequiresUserAction={false}
        onMessage={handleMessage}
        onContentProcessDidTerminate={restartPage}
        onRenderProcessGone={restartPage}
      />
      {!isLoaded && (
        <View className="absolute inset-0 overflow-hidden bg-surface">
          <Skeleton rowCount={3} rowClassName="h-4 rounded-full" />
        </View>
      )}
    </View>
  );
}
