export function sendMessage(type, payload) {
  window.ReactNativeWebView.postMessage(JSON.stringify({ type, payload }));
}
