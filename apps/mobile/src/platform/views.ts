import type { EChartsCoreOption } from 'echarts/core';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type MapPinTone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export interface MapPin {
  id: string;
  lat: number;
  lng: number;
  title: string;
  tone: MapPinTone;
  onPress?: () => void;
}

export interface MapProps {
  /** The map frames all pins, and frames them again when their positions change. */
  pins: MapPin[];
  /** False for a preview inside a scrolling screen. Defaults to true. */
  isInteractive?: boolean;
  /** Must give the map a size. */
  style?: StyleProp<ViewStyle>;
}

export interface ChartProps {
  /**
   * Memoize it: a new object redraws the chart. Available are line series, grid, markLine and
   * markArea. The chart ignores touches, so its parent draws the legend and the tooltip.
   */
  option: EChartsCoreOption;
  width: number;
  height: number;
}

export interface HtmlViewProps {
  /** Self-contained. Scripts do not run and links do not navigate. */
  html: string;
  /** The view fills its parent by default. */
  style?: StyleProp<ViewStyle>;
}

/** Mounting opens the picker. Unmount it in `onConfirm` and `onCancel`. */
export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  /** The IANA time zone in which the picker shows `value`. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  title: string;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

/** Mount it only once `images.cameraPermission` is granted. */
export interface BarcodeScannerProps {
  /** Called once when a code comes into view, not for each camera frame. */
  onScan: (text: string) => void;
  /** The camera failed to start. */
  onError?: () => void;
  isTorchOn?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface Views {
  /** Null in an Android build without a Google Maps key: show coordinates as text. */
  Map: ComponentType<MapProps> | null;
  Chart: ComponentType<ChartProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
}
