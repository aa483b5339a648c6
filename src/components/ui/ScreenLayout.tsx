import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { InputScrollView } from './InputScrollView';
import { usePullToRefresh } from './usePullToRefresh';

interface ScreenLayoutProps {
  /** Stays above the body, with the screen's side padding. */
  header?: ReactNode;
  /** Stays below the body and above the keyboard. */
  footer?: ReactNode;
  /** When false, the body is an unpadded view for a list that scrolls by itself. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScreenLayout({
  header,
  footer,
  scroll = true,
  onRefresh,
  scrollRef,
  contentStyle,
  children,
}: ScreenLayoutProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  // The tab bar already covers the bottom inset.
  const bottomInset = use(TabBarLayoutContext) === undefined ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: palette.background }]}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {scroll ? (
          <InputScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {children}
          </InputScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.sm,
  },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
