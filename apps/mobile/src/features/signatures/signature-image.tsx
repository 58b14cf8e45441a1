import { SIGNATURE_VIEW_BOX } from '@drying/domain/signatures';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';

const { width, height } = SIGNATURE_VIEW_BOX;
const BASELINE = { x1: 30, x2: width - 30, y1: height - 50, y2: height - 50 };

/** Signature ink above its line, as wide as its parent. */
export function SignatureImage({ paths, label }: { paths: string[]; label: string }): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={styles.image}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Line {...BASELINE} stroke={colors.outline} strokeWidth={2} />
        {paths.map((path, index) => (
          <Path key={index} d={path} fill={colors.text} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ image: { aspectRatio: width / height } });
