import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { SelectionProps } from './segmented-control';
import { Text } from './text';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from './theme';
import { Touchable } from './touchable';

/** Underlined tabs across the screen. They scroll when they do not fit. */
export function TabStrip<Value extends string>({
  options,
  value,
  onChange,
  label,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        role="tablist"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <View style={[styles.underline, isSelected && styles.selectedUnderline]}>
                <Text
                  variant="label"
                  color={isSelected ? 'primary' : 'muted'}
                  numberOfLines={1}
                  maxScale={1.6}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    strip: {
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.background,
    },
    tabs: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: SPACING.md },
    tab: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs },
    underline: {
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      borderBottomWidth: 2,
      borderBottomColor: 'transparent',
    },
    selectedUnderline: { borderBottomColor: colors.primary },
  }),
);
