import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';

const COLUMN_WEIGHTS = [3, 4, 4];

interface SampleSheetProps {
  label: string;
  /** Each row holds a serial, a type and a model. */
  rows: string[][];
}

/** A drawing of a spreadsheet's first rows. */
export function SampleSheet({ label, rows }: SampleSheetProps): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible role="img" aria-label={label} style={styles.sheet}>
      {[['Serial', 'Type', 'Model'], ...rows].map((cells, rowIndex) => (
        <Row key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}>
          {cells.map((cell, index) => (
            <Text
              key={index}
              variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
              color={rowIndex === 0 ? 'primary' : 'text'}
              numberOfLines={1}
              maxScale={1.15}
              style={{ flex: COLUMN_WEIGHTS[index] }}
            >
              {cell}
            </Text>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    sheet: {
      overflow: 'hidden',
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    row: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
    header: { backgroundColor: colors.primaryTint },
    body: { borderTopWidth: 1, borderTopColor: colors.border },
  }),
);
