import {
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';

import { ScrollToViewContext } from './FormScrollView';

interface FocusTargetProps {
  ref?: Ref<{ focus: () => void }>;
  /** For content that appears below the visible part of the form. */
  focusOnMount?: boolean;
  children: ReactNode;
}

/** Gives a field without a text input the `focus` method that the form calls: it scrolls to the field. */
export function FocusTarget({ ref, focusOnMount = false, children }: FocusTargetProps): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  const focus = useCallback(() => {
    if (viewRef.current) scrollToView?.(viewRef.current);
  }, [scrollToView]);

  useImperativeHandle(ref, () => ({ focus }), [focus]);

  useEffect(() => {
    if (!focusOnMount) return undefined;
    // The scroll view learns its new content height one frame after the mount.
    const frame = requestAnimationFrame(focus);
    return () => cancelAnimationFrame(frame);
  }, [focusOnMount, focus]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
