// The WebViews that the reader runs in on a phone. Mount it once, at the root.
import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { hiddenPages } from './link';
import { PAGE, PAGE_ADDRESS } from '@mistake-journal/reader/web-view';

const SOURCE = { html: PAGE, baseUrl: PAGE_ADDRESS };
// An address outside this list would be opened in the browser instead of being refused.
const EVERY_ORIGIN = ['*'];

export function HiddenPages(): ReactNode {
  const pages = useSyncExternalStore(hiddenPages.subscribe, hiddenPages.get);
  return pages?.map(({ id, view, onMessage, onLost }) => (
    <View key={id} aria-hidden style={styles.speck}>
      <WebView
        ref={(mounted) => void (view.current = mounted)}
        source={SOURCE}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={({ url }) => url === PAGE_ADDRESS || url === 'about:blank'}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onContentProcessDidTerminate={onLost}
        onRenderProcessGone={onLost}
        onError={onLost}
      />
    </View>
  ));
}

// iOS never loads a view that is not displayed.
const styles = StyleSheet.create({
  speck: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
