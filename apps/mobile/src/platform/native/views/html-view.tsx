import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../../views';

export default function HtmlView({ html, style }: HtmlViewProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      containerStyle={style}
      javaScriptEnabled={false}
      // Only Android applies the system text size by itself, so the document applies it on both.
      textZoom={100}
      // The library opens a URL outside this list in the browser, without asking the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('about:blank')}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
    />
  );
}
