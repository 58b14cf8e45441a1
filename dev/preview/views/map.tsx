import type { MapPin, MapPinTone, MapProps } from '@drying/mobile/src/platform/views';
import type { ReactElement } from 'react';
import { Pressable, useColorScheme, View } from 'react-native';

const PIN_COLORS: Record<MapPinTone, string> = {
  primary: '#0A5AD4',
  success: '#0A7547',
  warning: '#C77700',
  danger: '#BF2626',
  neutral: '#55647A',
};
const MAP_COLORS = {
  light: { land: '#ECEAE2', road: '#FFFFFF', park: '#CFE5C3', water: '#B4D6F0' },
  dark: { land: '#1B2638', road: '#2E3D56', park: '#183830', water: '#12304F' },
};
const PIN_SIZE = 40;
/** The share of the map's width and height that the pins span. */
const PIN_SPAN_PERCENT = 60;

/** Positions `value` within the range of `values`, from -0.5 to 0.5. */
function normalizeCoordinate(value: number, values: number[]): number {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return range === 0 ? 0 : (value - minimum) / range - 0.5;
}

function Pin({ pin, pins }: { pin: MapPin; pins: MapPin[] }): ReactElement {
  const x = normalizeCoordinate(
    pin.lng,
    pins.map(({ lng }) => lng),
  );
  const y = normalizeCoordinate(
    pin.lat,
    pins.map(({ lat }) => lat),
  );
  return (
    <Pressable
      role="button"
      aria-label={pin.title}
      onPress={pin.onPress}
      style={{
        position: 'absolute',
        left: `${50 + x * PIN_SPAN_PERCENT}%`,
        top: `${50 - y * PIN_SPAN_PERCENT}%`,
        marginLeft: -PIN_SIZE / 2,
        marginTop: -PIN_SIZE,
      }}
    >
      <svg width={PIN_SIZE} height={PIN_SIZE} viewBox="0 0 24 24">
        <path
          d="M12 23C8 18 4 14 4 9.5a8 8 0 0 1 16 0C20 14 16 18 12 23Z"
          fill={PIN_COLORS[pin.tone]}
          stroke="#FFFFFF"
        />
        <circle cx="12" cy="9.5" r="3" fill="#FFFFFF" />
      </svg>
    </Pressable>
  );
}

/** The streets are decoration. Only the pins' relative positions are real. */
export function DrawnMap({ pins, style }: MapProps): ReactElement {
  const colors = MAP_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <View style={[{ overflow: 'hidden', backgroundColor: colors.land }, style]}>
      <svg
        viewBox="0 0 400 800"
        preserveAspectRatio="xMidYMid slice"
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      >
        <pattern id="city-block" width="44" height="32" patternUnits="userSpaceOnUse">
          <path d="M0 1H44M1 0V32" stroke={colors.road} strokeWidth="2" />
        </pattern>
        <rect width="400" height="800" fill="url(#city-block)" />
        <path d="M46 322h86v62H46ZM222 130h86v94h-86ZM134 610h130v62H134Z" fill={colors.park} />
        <g fill="none">
          <path
            d="M370 0C300 180 420 300 360 460S330 700 390 800"
            stroke={colors.water}
            strokeWidth="30"
          />
          <path
            d="M0 449H400M177 0V800M0 250C120 260 260 180 400 60"
            stroke={colors.road}
            strokeWidth="7"
          />
        </g>
      </svg>
      {pins.map((pin) => (
        <Pin key={pin.id} pin={pin} pins={pins} />
      ))}
    </View>
  );
}
