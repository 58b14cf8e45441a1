import type Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, TONE_COLORS, useColors, type ColorName, type Tone } from './theme';

/** A Lucide icon, imported from `lucide-react-native/icons/<name>`. */
export type IconSource = typeof Check;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ source: Source, color = 'text', size = 20 }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} strokeWidth={2} />
    </View>
  );
}

interface IconTileProps {
  source: IconSource;
  tone?: Tone;
  size?: number;
}

export function IconTile({ source, tone = 'primary', size = 40 }: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: Math.max(RADII.control, size * 0.3),
        backgroundColor: colors[background],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon source={source} color={foreground} size={size / 2} />
    </View>
  );
}
