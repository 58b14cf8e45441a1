/** The native views as host elements that keep their props, so that a test can read or fire them. */
import type { MapProps, Views } from '@drying/mobile/src/platform/views';
import { createElement } from 'react';
import { Pressable, View } from 'react-native';

function createHostView(testID: string) {
  return (props: object) => createElement('NativeView', { ...props, testID });
}

function FakeMap({ pins }: MapProps) {
  return (
    <View testID="map" {...{ pins }}>
      {pins.map((pin) => (
        <Pressable key={pin.id} role="button" aria-label={pin.title} onPress={pin.onPress} />
      ))}
    </View>
  );
}

export const FAKE_VIEWS: Views = {
  Map: FakeMap,
  Chart: createHostView('chart'),
  HtmlView: createHostView('html-view'),
  DateTimePicker: createHostView('date-time-picker'),
  BarcodeScanner: createHostView('barcode-scanner'),
};
