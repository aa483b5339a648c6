import { useEffect, useRef } from 'react';
import { type ModalProps, Platform } from 'react-native';

/**
 * Returns props that hide a `Modal` once `shouldDismiss` is true, and then calls `onDismissed`.
 * iOS dismisses asynchronously, and refuses to present a modal or a share sheet until it has finished.
 */
export function useModalDismissal(
  shouldDismiss: boolean,
  onDismissed: () => void,
): Pick<ModalProps, 'visible' | 'onShow' | 'onDismiss'> {
  // `onDismiss` fires only on iOS, and only for a modal that was presented.
  const expectsDismissEvent = useRef(false);

  useEffect(() => {
    if (shouldDismiss && !expectsDismissEvent.current) onDismissed();
  }, [shouldDismiss, onDismissed]);

  return {
    visible: !shouldDismiss,
    onShow: () => {
      expectsDismissEvent.current = Platform.OS === 'ios';
    },
    onDismiss: () => {
      if (expectsDismissEvent.current) onDismissed();
    },
  };
}
