import { clampToExtent, type Position } from '@drying/domain/moisture-map';
import { SIGNATURE_VIEW_BOX } from '@drying/domain/signatures';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Text } from '../../ui/text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { useDrag } from '../../ui/use-drag';
import { SignatureImage } from './signature-image';
import { createStroke, type Stroke } from './signature-path';

interface SignaturePadProps {
  strokes: Stroke[];
  isInvalid: boolean;
  onAddStroke: (stroke: Stroke) => void;
}

/** Takes every touch on it, so it belongs outside a scroll view. */
export function SignaturePad({ strokes, isInvalid, onAddStroke }: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const [padWidth, setPadWidth] = useState<number>(SIGNATURE_VIEW_BOX.width);

  function toStroke(touches: Position[]): Stroke {
    const scale = SIGNATURE_VIEW_BOX.width / padWidth;
    return createStroke(
      touches.map(({ x, y }) => ({
        x: clampToExtent(x * scale, SIGNATURE_VIEW_BOX.width),
        y: clampToExtent(y * scale, SIGNATURE_VIEW_BOX.height),
      })),
    );
  }

  const drag = useDrag({
    testId: 'signature-drag',
    onRelease: (touches) => onAddStroke(toStroke(touches)),
  });
  const visibleStrokes =
    drag.positions.length > 0 ? [...strokes, toStroke(drag.positions)] : strokes;

  return (
    <View style={[styles.pad, isInvalid && styles.invalidPad]}>
      <GestureDetector gesture={drag.gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
        >
          <SignatureImage label="Signature box" paths={visibleStrokes.map(({ path }) => path)} />
        </View>
      </GestureDetector>
      <View style={styles.hint}>
        <Text variant="caption" color="muted" maxScale={1.2}>
          Sign above the line with a finger
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    pad: {
      width: '100%',
      maxWidth: 520,
      alignSelf: 'center',
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.fill,
      overflow: 'hidden',
    },
    invalidPad: { borderColor: colors.danger },
    hint: { position: 'absolute', bottom: SPACING.xs, alignSelf: 'center', pointerEvents: 'none' },
  }),
);
