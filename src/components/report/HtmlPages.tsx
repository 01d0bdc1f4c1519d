import { useReducer, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { palette } from '@/theme/colors';

/** Android's WebView cannot show a PDF, so the preview is the HTML that was printed. */
export function HtmlPages({ html }: { html: string }): ReactNode {
  // The system may end the page's process while the share sheet is open.
  const [loadCount, reload] = useReducer((count: number) => count + 1, 0);
  return (
    <WebView
      key={loadCount}
      onRenderProcessGone={() => reload()}
      onContentProcessDidTerminate={() => reload()}
      aria-label="Report preview"
      source={{ html }}
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      style={{ backgroundColor: palette.navy }}
    />
  );
}
