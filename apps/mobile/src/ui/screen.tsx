import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACING } from './theme';

/** Keeps a focused field and its error clear of the footer, which moves with the keyboard. */
const FOCUSED_FIELD_OFFSET = 120;

/** The `contentContainerStyle` of a virtualized list that fills a screen. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl };

/** The root of every screen: a header, then scrolling content, then an optional footer. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

/** Scrolls its children inside the gutter, and keeps the focused field above the keyboard. */
export function ScreenContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + SPACING.lg },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

/** Holds the screen's primary action above the home bar, or above the open keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, SPACING.md);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - SPACING.md }}>
      <View style={[styles.footer, { paddingBottom }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    scrollView: { flex: 1 },
    content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
