import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { motionMs, radii, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { SheetQueueContext, useNewSheetQueue } from './sheetQueue';
import { useModalDismissal } from './useModalDismissal';

interface SheetModalProps {
  label: string;
  visible: boolean;
  fullHeight: boolean;
  onClose: () => void;
  onExited: () => void;
  /** Dragging it down closes the sheet. */
  header: ReactNode;
  children: ReactNode;
}

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/**
 * The modal, backdrop and motion of a sheet. A native modal keeps the screen reader's focus inside
 * it, handles Android back, and leaves the content in its React context.
 */
export function SheetModal({
  label,
  visible,
  fullHeight,
  onClose,
  onExited,
  header,
  children,
}: SheetModalProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const [isOffScreen, setIsOffScreen] = useState(false);
  if (visible && isOffScreen) setIsOffScreen(false);

  // Asked to dismiss a modal that presents another, iOS dismisses only the inner one, and the outer
  // one then blocks every touch. Nested sheets therefore leave first.
  const nestedQueue = useNewSheetQueue({ isParentClosing: !visible });
  const dismissalProps = useModalDismissal(isOffScreen && nestedQueue.sheetIds.length === 0, onExited);

  useEffect(() => {
    progress.set(
      withTiming(visible ? 1 : 0, { duration: motionMs.transition }, (isFinished) => {
        if (isFinished && !visible) scheduleOnRN(setIsOffScreen, true);
      }),
    );
  }, [visible, progress]);

  useEffect(() => {
    if (!visible) Keyboard.dismiss();
  }, [visible]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, { duration: motionMs.transition }));
    });

  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <Modal
      {...dismissalProps}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      role="dialog"
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }, fadeStyle]} />
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={{ flexGrow: fullHeight ? 0 : 1, minHeight: insets.top + spacing.xxl }}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              fullHeight && styles.fill,
              { backgroundColor: palette.surface, borderColor: palette.border },
              { paddingBottom: insets.bottom, pointerEvents: visible ? 'auto' : 'none' },
              slideStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={[styles.handle, { backgroundColor: palette.inputBorder }]} />
                {header}
              </View>
            </GestureDetector>
            <SheetQueueContext value={nestedQueue}>{children}</SheetQueueContext>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    opacity: 0.5,
    borderRadius: radii.pill,
  },
});
