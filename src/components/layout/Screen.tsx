import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { HeaderHeightContext } from 'expo-router/react-navigation';
import { use, useRef, type PropsWithChildren, type ReactNode, type RefObject } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useAppTheme } from '@/lib/theme';

import { OverflowIndicator } from './OverflowIndicator';
import { useFocusedInputScroll } from './use-focused-input-scroll';
import { useScrollOverflow } from './use-scroll-overflow';

interface ScreenProps extends PropsWithChildren {
  /** Covers the top inset itself, as `ScreenHeader` and `ProgressHeader` do. */
  header?: ReactNode;
  /** Pinned above the home bar or the keyboard. */
  footer?: ReactNode;
  /** Fills the screen behind the content. */
  background?: ReactNode;
  /** False when the content scrolls itself, as a list does. */
  scrollable?: boolean;
  padded?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewProps?: ScrollViewProps & { ref?: RefObject<ScrollView | null> };
}

export function Screen({
  header,
  footer,
  background,
  scrollable = true,
  padded = true,
  contentStyle,
  scrollViewProps,
  children,
}: ScreenProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigatorHeaderHeight = use(HeaderHeightContext) ?? 0;
  const defaultScrollViewRef = useRef<ScrollView>(null);
  const scrollViewRef = scrollViewProps?.ref ?? defaultScrollViewRef;
  const inputScrollProps = useFocusedInputScroll(scrollViewRef);
  const mergedScrollProps = { ...inputScrollProps, ...scrollViewProps };
  const { hasContentBelow, listeners } = useScrollOverflow(mergedScrollProps);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const hasPinnedBar = Boolean(footer) || hasTabBar;

  const paddingTop = header ? 0 : insets.top;
  const paddingBottom = (padded ? SPACING.lg : 0) + (footer ? 0 : insets.bottom);
  const bodyStyle = [padded && styles.padded, { paddingBottom }, contentStyle];
  const footerStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
    paddingBottom: SPACING.md + insets.bottom,
  };

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    // The keyboard covers the home bar, so the offset removes the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={navigatorHeaderHeight - insets.bottom}
      style={[styles.fill, { backgroundColor: colors.background, paddingTop }]}
    >
      {background && <View style={StyleSheet.absoluteFill}>{background}</View>}
      {header}
      {scrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, bodyStyle]}
          ref={scrollViewRef}
          {...mergedScrollProps}
          {...listeners}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, bodyStyle]}>{children}</View>
      )}
      {scrollable && hasPinnedBar && hasContentBelow && <OverflowIndicator />}
      {footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
