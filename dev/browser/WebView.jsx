// The stand-in for react-native-webview, on an iframe.
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from 'react';

const FRAME_STYLE = { width: '100%', height: '100%', border: 0 };

// It precedes the page's Content-Security-Policy, which does not apply to a native bridge either.
// Escape is forwarded because it acts as Android's back button.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };
  addEventListener('keydown', ({ key, isComposing }) => {
    if (key === 'Escape' && !isComposing) parent.dispatchEvent(new KeyboardEvent('keydown', { key }));
  });
</script>`;

const APP_FONTS = [
  [
    'PretendardJP-Regular',
    '400',
    require('../../src/shared/assets/fonts/PretendardJP-Regular.otf'),
  ],
  [
    'PretendardJP-SemiBold',
    '600',
    require('../../src/shared/assets/fonts/PretendardJP-SemiBold.otf'),
  ],
];

/** A page on a phone can use the fonts that are embedded in the app. */
async function installAppFonts(frame) {
  for (const [family, weight, url] of APP_FONTS) {
    const bytes = await (await fetch(url)).arrayBuffer();
    frame.contentDocument?.fonts.add(new frame.contentWindow.FontFace(family, bytes, { weight }));
  }
}

/** A `terminate` event on the iframe simulates the system killing the page's process. */
export function WebView({ ref, source, onMessage, onRenderProcessGone }) {
  const frameRef = useRef(null);
  const html = useMemo(() => source.html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [source]);

  useImperativeHandle(ref, () => ({
    postMessage: (data) => frameRef.current.contentWindow.postMessage(data, '*'),
    requestFocus: () => frameRef.current.focus(),
  }));

  const handleMessage = useEffectEvent(({ source: sender, data }) => {
    if (sender && sender === frameRef.current?.contentWindow) onMessage({ nativeEvent: { data } });
  });
  const handleTermination = useEffectEvent(() => {
    frameRef.current.srcdoc = '';
    onRenderProcessGone({ nativeEvent: { didCrash: false } });
  });

  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('message', (event) => handleMessage(event), options);
    frameRef.current.addEventListener('terminate', () => handleTermination(), options);
    return () => controller.abort();
  }, []);

  return (
    <iframe
      ref={frameRef}
      title="WebView"
      srcDoc={html}
      style={FRAME_STYLE}
      onLoad={({ target }) => installAppFonts(target).catch(console.warn)}
    />
  );
}
