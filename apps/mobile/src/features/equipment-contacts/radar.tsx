import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../ui/icon';
import { createThemedStyles } from '../../ui/theme';

const PULSE_DURATION_MS = 900;
const OUTER_DIAMETER = 148;

/** Decorative: the text under it says what is being looked for. */
export function Radar(): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  useEffect(() => {
    scale.value = withRepeat(withTiming(0.88, { duration: PULSE_DURATION_MS }), -1, true);
    return () => cancelAnimation(scale);
  }, [scale]);

  return (
    <View aria-hidden style={styles.radar}>
      <Animated.View style={[styles.outerRing, pulseStyle]} />
      <Animated.View style={[styles.innerRing, pulseStyle]} />
      <View style={styles.center}>
        <Icon source={BluetoothSearching} color="onAccent" size={28} />
      </View>
    </View>
  );
}

function createCircleStyle(diameter: number, backgroundColor: string): ViewStyle {
  return {
    position: 'absolute',
    width: diameter,
    height: diameter,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: diameter / 2,
    backgroundColor,
  };
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    radar: { height: OUTER_DIAMETER, alignItems: 'center', justifyContent: 'center' },
    outerRing: createCircleStyle(OUTER_DIAMETER, colors.primaryTint),
    innerRing: { ...createCircleStyle(100, colors.primary), opacity: 0.18 },
    center: createCircleStyle(60, colors.accent),
  }),
);
