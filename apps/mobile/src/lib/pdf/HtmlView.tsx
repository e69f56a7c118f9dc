// Shows a document on a phone. Its viewport tag fits it to the width, and it can be pinched.
import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

export interface HtmlViewProps {
  html: string;
  label: string;
  width: number;
  /** The system has ended the view's renderer, which leaves it blank until it is mounted anew. */
  onKilled: () => void;
}

export function HtmlView({ html, label, onKilled }: HtmlViewProps): ReactNode {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      nestedScrollEnabled
      onContentProcessDidTerminate={onKilled}
      onRenderProcessGone={onKilled}
    />
  );
}
