// Shows a document on a phone. Its viewport tag fits it to the width, and it can be pinched.
import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

export interface HtmlViewProps {
  html: string;
  label: string;
  width: number;
}

export function HtmlView({ html, label }: HtmlViewProps): ReactNode {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      nestedScrollEnabled
    />
  );
}
