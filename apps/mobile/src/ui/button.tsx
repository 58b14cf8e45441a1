import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { MIN_TOUCH_SIZE, RADII, SPACING, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'tinted' | 'outlined' | 'danger' | 'plain';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  outlined: { foreground: 'text', background: 'surface', border: 'border' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  plain: { foreground: 'primary' },
};

function useVariantStyle(variant: ButtonVariant): ViewStyle {
  const colors = useColors();
  const { background, border } = VARIANT_COLORS[variant];
  return {
    backgroundColor: background && colors[background],
    borderColor: border && colors[border],
    borderWidth: border ? 1 : 0,
  };
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconSource;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const variantStyle = useVariantStyle(variant);
  const { foreground } = VARIANT_COLORS[variant];
  const isPrimary = variant === 'primary';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isPrimary && styles.primary,
        variant === 'plain' && styles.plain,
        variantStyle,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon source={icon} color={foreground} size={isPrimary ? 20 : 18} />}
      <Text
        variant={isPrimary ? 'heading' : 'label'}
        color={foreground}
        align="center"
        maxScale={1.6}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconSource;
  /** Read by screen readers in place of the icon. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANT_COLORS[variant].foreground,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const variantStyle = useVariantStyle(variant);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, variantStyle]}
    >
      <Icon source={icon} color={color} size={variant === 'plain' ? 24 : 22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  primary: { minHeight: 54, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  plain: { paddingHorizontal: SPACING.xs },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
