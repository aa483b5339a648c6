import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { InputScrollView } from '@/components/ui/InputScrollView';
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
    <InputScrollView ref={scrollRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </InputScrollView>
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
