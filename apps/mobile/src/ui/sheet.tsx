import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { createThemedStyles, RADII, SPACING } from './theme';
import { useCenteringScroll } from './use-centering-scroll';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 220;

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. A native modal covers toasts, so a sheet shows its
 * errors inline.
 */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, SPACING.lg);
  // The keyboard shortens the sheet, and iOS does not scroll the focused field back into view.
  const { scrollViewRef, contentRef, handleLayout, setTarget } = useCenteringScroll();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.value }] }));
  useEffect(() => {
    offset.value = withTiming(0, { duration: SLIDE_DURATION_MS });
  }, [offset]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the inset for it may go under the keyboard.
        keyboardVerticalOffset={SPACING.lg - paddingBottom}
        style={[styles.backdrop, { paddingTop: top + SPACING.lg }]}
      >
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom }, slideStyle]}
        >
          <Row style={styles.header}>
            <Column isFlexible>
              <Text role="heading" variant="heading" numberOfLines={2} maxScale={1.4}>
                {title}
              </Text>
            </Column>
            <IconButton icon={X} color="muted" label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            onLayout={handleLayout}
          >
            <View
              ref={contentRef}
              onFocus={({ target }) => setTarget(target)}
              style={styles.content}
            >
              {children}
            </View>
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.background,
    },
    header: { paddingLeft: SPACING.lg + SPACING.xs, padding: SPACING.sm },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
    footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  }),
);
