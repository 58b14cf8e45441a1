import {
  nativeDatePicker,
  nativeTimePicker,
} from '../../../../../test/support/mock-native-modules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { init, use } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import { CameraView } from 'expo-camera';
import { Linking, Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { createNativeViews } from './views';
import AndroidDateTimePicker from './views/android-date-time-picker';
import BarcodeScanner from './views/barcode-scanner';
import Chart from './views/chart';
import HtmlView from './views/html-view';
import IosDateTimePicker from './views/ios-date-time-picker';
import PinMap from './views/pin-map';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

function findNativeView(propName: string) {
  return screen.UNSAFE_root.find((node) => typeof node.type === 'string' && propName in node.props);
}

function getRenderedText() {
  return JSON.stringify(screen.toJSON());
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('chart', () => {
  const OPTION = {
    xAxis: { type: 'category', data: ['Monday'] },
    yAxis: { type: 'value' },
    series: [{ type: 'line', name: 'Affected', data: [85.4] }],
  };
  // The report registers the stock renderer in the same process.
  use(SVGRenderer);

  it('draws the axis labels', () => {
    render(<Chart option={OPTION} width={320} height={200} />);

    expect(getRenderedText()).toContain('Monday');
  });

  it('leaves the stock SVG string renderer working', () => {
    const chart = init(null, null, { renderer: 'svg', ssr: true, width: 320, height: 200 });
    chart.setOption(OPTION);

    expect(chart.renderToSVGString()).toContain('Monday</text>');
    chart.dispose();
  });
});

describe('map', () => {
  it('is available without a Google Maps key only on iOS', () => {
    const { Map } = createNativeViews({ hasGoogleMapsKey: false });

    expect(Map !== null).toBe(Platform.OS === 'ios');
  });

  it('reports a press on a pin', () => {
    const onPress = jest.fn();
    render(<PinMap pins={[{ id: '1', lat: 41, lng: -96, title: 'A', tone: 'danger', onPress }]} />);
    fireEvent(findNativeView('onMapReady'), 'mapReady', {});

    fireEvent.press(screen.UNSAFE_getByType(Marker));

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('HTML view', () => {
  it('disables scripts', () => {
    render(<HtmlView html="<p>Report</p>" />);

    expect(findNativeView('javaScriptEnabled').props.javaScriptEnabled).toBe(false);
  });

  it('opens a link neither in the view nor in the browser', () => {
    const { shouldStartLoadWithLockIdentifier } =
      jest.requireActual('react-native').NativeModules.RNCWebViewModule;
    render(<HtmlView html="<p>Report</p>" />);

    fireEvent(findNativeView('javaScriptEnabled'), 'shouldStartLoadWithRequest', {
      nativeEvent: { url: 'https://example.com', lockIdentifier: 7 },
    });

    expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, 7);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });
});

describe('barcode scanner', () => {
  function countScans(...frameIntervalsMs: number[]) {
    const onScan = jest.fn();
    render(<BarcodeScanner onScan={onScan} />);
    for (const intervalMs of frameIntervalsMs) {
      jest.advanceTimersByTime(intervalMs);
      fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data: 'AM-101' });
    }
    return onScan.mock.calls.length;
  }

  it('reports a code once while it stays in view', () => {
    expect(countScans(0, 1_000, 1_000, 1_000)).toBe(1);
  });

  it('reports a code again when it returns into view', () => {
    expect(countScans(0, 3_000)).toBe(2);
  });
});

describe('date and time picker', () => {
  const DateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

  /** Picks `timestamp` as the user of the current platform would, or cancels for null. */
  async function pickDateTime(timestamp: string | null) {
    const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
    const nativeEvent = { timestamp: Date.parse(timestamp) };
    nativeDatePicker.open.mockResolvedValue({ action: 'dateSetAction', ...nativeEvent });
    nativeTimePicker.open.mockResolvedValue({
      action: timestamp ? 'timeSetAction' : 'dismissedAction',
      ...nativeEvent,
    });
    render(
      <DateTimePicker
        mode="datetime"
        title="Visit time"
        value={new Date('2026-10-06T14:00:00Z')}
        maximumDate={new Date('2026-10-06T15:00:00Z')}
        timeZone="America/Chicago"
        {...callbacks}
      />,
    );
    if (Platform.OS === 'ios') {
      if (timestamp) fireEvent(findNativeView('displayIOS'), 'change', { nativeEvent });
      fireEvent.press(screen.getByRole('button', { name: timestamp ? 'Done' : 'Close' }));
    }
    await act(() => jest.advanceTimersByTimeAsync(0));
    return callbacks;
  }

  it('confirms the picked date and time', async () => {
    const { onConfirm } = await pickDateTime('2026-10-05T09:30:00Z');

    expect(onConfirm.mock.calls).toEqual([[new Date('2026-10-05T09:30:00Z')]]);
  });

  it('limits the time to the maximum', async () => {
    const { onConfirm } = await pickDateTime('2026-10-06T20:00:00Z');

    expect(onConfirm.mock.calls).toEqual([[new Date('2026-10-06T15:00:00Z')]]);
  });

  it('reports a cancellation', async () => {
    const { onCancel } = await pickDateTime(null);

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
