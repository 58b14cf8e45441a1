import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { Field, useFieldBoxStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { useTextStyle } from './text-scale';
import { SPACING, TYPOGRAPHY, useColors } from './theme';

interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  /** A unit such as "ft". */
  suffix?: string;
  /** An icon button at the trailing edge. */
  trailing?: ReactNode;
}

function InputBox({
  isInvalid,
  leading,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const colors = useColors();
  const boxStyles = useFieldBoxStyles();
  const { maxScale } = TYPOGRAPHY.input;
  // A line height misaligns the text of a single-line input on iOS.
  const { lineHeight, ...textStyle } = useTextStyle('input', maxScale);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[boxStyles.box, isFocused && boxStyles.focused, isInvalid && boxStyles.invalid]}>
      {leading}
      <TextInput
        maxFontSizeMultiplier={maxScale}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          textStyle,
          { color: colors.text },
          inputProps.multiline && [styles.multiline, { lineHeight }],
        ]}
        {...inputProps}
      />
      {suffix ? (
        <Text color="muted" style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'isInvalid'>;

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}

interface SearchFieldProps {
  /** The placeholder and the screen reader label. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon source={Search} color="muted" />}
      trailing={
        value !== '' && (
          <IconButton icon={X} color="muted" label="Clear search" onPress={() => onChange('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  suffix: { flexShrink: 0 },
  trailing: { marginRight: -SPACING.md },
});
