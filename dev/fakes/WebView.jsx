import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { TextInput, View } from 'react-native';

import { createEmitter } from '../lib/emitter';

const BRIDGE_LATENCY_MILLISECONDS = 10;

/**
 * Stands in for react-native-webview and the note editor's page: a TextInput whose text is the
 * body's HTML. As on a phone, messages arrive late, in order, and not at all after unmounting.
 */
export function FakeWebView({ ref, onMessage, source, ...webViewProps }) {
  const [emitter] = useState(createEmitter);
  const [content, setContent] = useState(null);

  function sendMessage(type, payload) {
    const data = JSON.stringify({ type, payload });
    setTimeout(() => emitter.emitEvent(data), BRIDGE_LATENCY_MILLISECONDS);
  }

  function changeBody(html) {
    setContent({ ...content, html });
    sendMessage('bodyChanged', { html, revision: content.revision });
  }

  useImperativeHandle(ref, () => ({
    requestFocus() {},
    postMessage(data) {
      const { type, payload } = JSON.parse(data);
      if (type === 'load') setContent(payload);
      if (type === 'blur') sendMessage('blurred', payload);
    },
  }));

  const startPage = useEffectEvent(() => sendMessage('ready'));
  const deliverMessage = useEffectEvent((data) => onMessage({ nativeEvent: { data } }));
  useEffect(() => {
    startPage();
    return emitter.addListener((data) => deliverMessage(data));
  }, [emitter]);

  return (
    <View testID="webView" {...webViewProps}>
      {content && (
        <TextInput
          aria-label={content.labels.body}
          value={content.html}
          onChangeText={changeBody}
        />
      )}
    </View>
  );
}
