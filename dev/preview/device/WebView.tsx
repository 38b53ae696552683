import { type ReactElement, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '../../../mobile/src/device';

const BRIDGE = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(String(message), '*') };
</script>`;

/** The sandbox gives the page an origin of its own, so that, as on a phone, only strings pass. */
export function WebView(props: WebViewProps): ReactElement {
  const { ref, source, accessibilityLabel, onMessage, onLoad, style } = props;
  const frame = useRef<HTMLIFrameElement>(null);
  const html = 'html' in source ? source.html : undefined;
  const page = useMemo(() => html?.replace('<head>', `<head>${BRIDGE}`), [html]);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frame.current?.contentWindow?.postMessage(message, '*'),
  }));

  useEffect(() => {
    const receive = ({ source: sender, data }: MessageEvent<unknown>): void => {
      if (sender === frame.current?.contentWindow && typeof data === 'string') onMessage?.(data);
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <View style={[{ flex: 1, overflow: 'hidden' }, style]}>
      <iframe
        ref={frame}
        title={accessibilityLabel}
        sandbox="allow-scripts allow-popups"
        src={'uri' in source ? source.uri : undefined}
        srcDoc={page}
        onLoad={onLoad}
        style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
      />
    </View>
  );
}
