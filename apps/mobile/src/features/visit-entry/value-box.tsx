import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface ValueBoxProps {
  label: string;
  text: string;
  suffix: string;
  /** Shown while the box is empty and not focused. */
  placeholder: string;
  isFocused: boolean;
  /** Marks the value as selected: the next digit replaces it. */
  isReplacing: boolean;
  isInvalid: boolean;
  isDry: boolean;
  isWide: boolean;
  onPress: () => void;
}

/** A value that the app's own keypad edits. */
export function ValueBox(props: ValueBoxProps): ReactElement {
  const { label, text, suffix, placeholder, isFocused, isReplacing, isInvalid, isDry } = props;
  const styles = useStyles();
  const isSelected = isFocused && isReplacing && text !== '';
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text === '' ? 'Empty' : text + suffix}
      aria-selected={isFocused}
      onPress={props.onPress}
      style={[
        styles.box,
        props.isWide && styles.wide,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {text !== '' && (
        <Text
          variant="title"
          color={isDry ? 'success' : 'text'}
          maxScale={1.3}
          numberOfLines={1}
          style={isSelected && styles.selection}
        >
          {isFocused ? text : text + suffix}
        </Text>
      )}
      {text === '' && !isFocused && (
        <Text variant="caption" color="muted" maxScale={1.3}>
          {placeholder}
        </Text>
      )}
      {isFocused && !isSelected && <View style={styles.caret} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    box: {
      minWidth: 66,
      height: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    wide: { minWidth: 78 },
    focused: {
      borderWidth: 2,
      borderColor: colors.primary,
      boxShadow: `0 0 0 3px ${colors.primaryTint}`,
    },
    invalid: {
      borderWidth: 2,
      borderColor: colors.danger,
      boxShadow: `0 0 0 3px ${colors.dangerTint}`,
    },
    selection: {
      paddingHorizontal: 2,
      borderRadius: SPACING.xs,
      backgroundColor: colors.primaryTint,
    },
    caret: { width: 2, height: 24, marginLeft: 2, backgroundColor: colors.primary },
  }),
);
