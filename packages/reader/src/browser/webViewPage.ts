// The page in a phone's hidden WebView, and the scripts that drive it. It only passes things on
// between the app and the worker. Hermes keeps no function's source, so its code is text.

export const PAGE_ADDRESS = 'https://localhost/';
export const READY = 'ready';
export const LOST = 'lost';

const POLICY = "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:";

export const PAGE = `<!doctype html>
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<script>
  const say = (text) => window.ReactNativeWebView.postMessage(text);
  let slices = [];
  let worker;
  const joined = (type) => new Blob(slices.splice(0), { type });
  window.reader = {
    add(base64) {
      const binary = atob(base64);
      const bytes = new Uint8Array(binary.length);
      for (let at = 0; at < bytes.length; at += 1) bytes[at] = binary.charCodeAt(at);
      slices.push(bytes);
      say('${READY}');
    },
    start() {
      worker = new Worker(URL.createObjectURL(joined('text/javascript')));
      worker.onmessage = ({ data }) => say(data);
      worker.onerror = () => say('${LOST}');
    },
    deliver: (name) => worker.postMessage({ name, blob: joined('') }),
    send: (text) => worker.postMessage(text),
  };
  window.onerror = () => say('${LOST}');
  window.onload = () => say('${READY}');
</script>`;

export function pageCall(method: 'add' | 'start' | 'deliver' | 'send', text = ''): string {
  return `window.reader.${method}(${JSON.stringify(text)}); true;`;
}
