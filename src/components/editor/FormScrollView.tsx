import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

interface FormScrollViewProps {
  children: ReactNode;
}

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** A section's scrolling body, in which a `FocusTarget` can bring itself into view. */
export function FormScrollView({ children }: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top - spacing.md) });
    });
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
});
