import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { Linking } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';
import type { WebViewProps } from '../views';

// Gives a bundled page an origin that can start a worker. The name is reserved, and never looked up.
const BUNDLED_ADDRESS = 'https://pargar.invalid/';

export function WebView(props: WebViewProps): ReactElement {
  const { ref, source, accessibilityLabel, onMessage, onLoad, onError, style } = props;
  const view = useRef<NativeWebView>(null);
  const html = 'html' in source ? source.html : null;
  const address = 'uri' in source ? source.uri : BUNDLED_ADDRESS;
  const page = useMemo(
    () => (html === null ? { uri: address } : { html, baseUrl: address }),
    [html, address],
  );

  useImperativeHandle(ref, () => ({
    // The library's own postMessage fires on `document` on Android, and on `window` on iOS.
    postMessage: (data) =>
      view.current?.injectJavaScript(
        `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}));`,
      ),
  }));

  function allowOnlyThePage({ url }: { url: string }): boolean {
    if (url.split('#')[0] === address) return true;
    if (/^https?:/.test(url)) void Linking.openURL(url);
    return false;
  }

  return (
    <NativeWebView
      ref={view}
      source={page}
      accessibilityLabel={accessibilityLabel}
      // With any narrower list the library would itself hand other schemes to the system.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={allowOnlyThePage}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      bounces={false}
      onMessage={({ nativeEvent }) => onMessage?.(nativeEvent.data)}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      renderError={() => <></>}
      containerStyle={style}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
