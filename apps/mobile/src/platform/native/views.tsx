import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Views } from '../views';

/**
 * Evaluates the view's module on its first render instead of at launch. Until then, an empty view
 * with `getPlaceholderStyle` keeps the layout still.
 */
function createLazyView<Props extends object>(
  importView: () => Promise<{ default: ComponentType<Props> }>,
  getPlaceholderStyle?: (props: Props) => StyleProp<ViewStyle>,
): ComponentType<Props> {
  const LoadedView = lazy(importView);
  return function LazyView(props: Props): ReactElement {
    return (
      <Suspense fallback={getPlaceholderStyle && <View style={getPlaceholderStyle(props)} />}>
        <LoadedView {...props} />
      </Suspense>
    );
  };
}

export function createNativeViews({ hasGoogleMapsKey }: { hasGoogleMapsKey: boolean }): Views {
  const isIos = Platform.OS === 'ios';
  // Google Maps crashes the Android process when it starts without a key. iOS uses Apple Maps.
  const isMapAvailable = isIos || hasGoogleMapsKey;

  return {
    Map: isMapAvailable
      ? createLazyView(
          () => import('./views/pin-map'),
          ({ style }) => style,
        )
      : null,
    Chart: createLazyView(
      () => import('./views/chart'),
      ({ width, height }) => ({ width, height }),
    ),
    HtmlView: createLazyView(
      () => import('./views/html-view'),
      ({ style }) => [{ flex: 1 }, style],
    ),
    BarcodeScanner: createLazyView(
      () => import('./views/barcode-scanner'),
      ({ style }) => style,
    ),
    DateTimePicker: isIos
      ? createLazyView(() => import('./views/ios-date-time-picker'))
      : createLazyView(() => import('./views/android-date-time-picker')),
  };
}
