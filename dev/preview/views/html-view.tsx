import type { HtmlViewProps } from '@drying/mobile/src/platform/views';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function HtmlView({ html, style }: HtmlViewProps): ReactElement {
  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe title="Document" sandbox="" srcDoc={html} style={{ flex: 1, border: 0 }} />
    </View>
  );
}
