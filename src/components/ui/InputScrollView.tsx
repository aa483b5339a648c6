import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, ScrollView, TextInput, type HostInstance, type ScrollViewProps } from 'react-native';

interface InputScrollViewProps extends Omit<ScrollViewProps, 'onScroll'> {
  ref?: Ref<ScrollView | null>;
}

// Leaves room for the field's error or counter.
const INPUT_BOTTOM_MARGIN = 40;

/** React Native's declared return type omits the null that it returns when nothing is focused. */
function getFocusedInput(): HostInstance | null {
  return TextInput.State.currentlyFocusedInput();
}

/**
 * A scroll view whose parent shrinks for the keyboard, as a screen with a footer or a sheet does.
 * iOS does not scroll the focused input back into view after that, so this does.
 */
export function InputScrollView({ ref, ...scrollProps }: InputScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const viewport = scrollView?.getNativeScrollRef();
      const input = getFocusedInput();
      if (!scrollView || !viewport || !input || !viewport.contains(input)) return;

      const inputBottom = input.getBoundingClientRect().bottom + INPUT_BOTTOM_MARGIN;
      const hiddenHeight = inputBottom - viewport.getBoundingClientRect().bottom;
      if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollOffset.current + hiddenHeight });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...scrollProps}
      ref={scrollViewRef}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
    />
  );
}
