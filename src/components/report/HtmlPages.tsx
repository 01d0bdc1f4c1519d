import { useEffect, useReducer, useRef, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { zoomScript } from '@/rules/report/zoomScript';
import { palette } from '@/theme/colors';

/** Android's WebView cannot show a PDF, so the preview is the report's HTML. A pinch zooms it too. */
export function HtmlPages({ html, zoom }: { html: string; zoom: number }): ReactNode {
  const view = useRef<WebView>(null);
  // The system may end the page's process while the share sheet is open.
  const [loadCount, reload] = useReducer((count: number) => count + 1, 0);
  const [readyCount, onLoadEnd] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (readyCount > 0) view.current?.injectJavaScript(zoomScript(zoom));
  }, [zoom, readyCount]);
  return (
    <WebView
      key={loadCount}
      ref={view}
      onLoadEnd={() => onLoadEnd()}
      onRenderProcessGone={() => reload()}
      onContentProcessDidTerminate={() => reload()}
      aria-label="Report preview"
      source={{ html }}
      originWhitelist={['about:*']}
      dataDetectorTypes={['none']}
      textZoom={100}
      style={{ backgroundColor: palette.navy }}
    />
  );
}
