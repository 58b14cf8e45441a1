import type { Row as TableRow } from '@drying/protocol/tables';
import { COLORS } from '@drying/report/document/styles';
import type { LabelFormat } from '@drying/report/labels/label-formats';
import { drawQrCode } from '@drying/report/labels/qr-code';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useCompany } from '../../session/hooks';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII, SPACING } from '../../ui/theme';
import { describeUnitType } from '../inventory/describe-unit';
import { listOwnerLines } from './label-sheets';

const WIDTH = 320;

interface LabelPreviewProps {
  unit: TableRow<'equipment'>;
  format: LabelFormat;
}

/** A drawing of one label. It has the colours of paper in both themes. */
export function LabelPreview({ unit, format }: LabelPreviewProps): ReactElement {
  const company = useCompany();
  const { viewBox, path } = useMemo(() => drawQrCode(unit.serial), [unit.serial]);
  const codeSize = (WIDTH * format.heightIn) / format.widthIn - SPACING.md;
  const lines = [describeUnitType(unit.type, unit), ...listOwnerLines(company)];
  return (
    <Row
      accessible
      role="img"
      aria-label={`The label of ${unit.serial}`}
      gap="xs"
      style={styles.label}
    >
      <Svg width={codeSize} height={codeSize} viewBox={viewBox}>
        <Path d={path} fill={COLORS.text} />
      </Svg>
      <Column isFlexible>
        <Text variant="title" numberOfLines={1} maxScale={1} style={styles.text}>
          {unit.serial}
        </Text>
        {lines.map((line, index) => (
          <Text key={index} variant="caption" numberOfLines={1} maxScale={1} style={styles.text}>
            {line}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'center',
    width: WIDTH,
    padding: 6,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  text: { color: COLORS.text },
});
