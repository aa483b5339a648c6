import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motionMs, radii, sizes, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'danger';
  onUndo?: () => void;
}

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
// Clears the tab bar, or an action footer with its caption.
const BOTTOM_OFFSET = 112;

export function Toast({ message, tone = 'success', onUndo, onDismiss }: ToastProps): ReactElement {
  const { t } = useTranslation('ui');
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const durationMs = onUndo || tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onDismiss, durationMs);
    return () => {
      clearTimeout(timer);
    };
  }, [message, durationMs, onDismiss]);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View
        role="status"
        entering={FadeInDown.duration(motionMs.transition)}
        style={[styles.toast, { backgroundColor: palette.text, pointerEvents: onUndo ? 'auto' : 'none' }]}
      >
        <Icon icon={tone === 'danger' ? CircleAlert : Check} size={18} tone="inverse" />
        <AppText variant="label" tone="inverse" style={styles.message}>
          {message}
        </AppText>
        {onUndo && (
          <AppPressable
            onPress={() => {
              onDismiss();
              onUndo();
            }}
            style={styles.undoButton}
          >
            <AppText variant="label" tone="inverse" style={styles.undoLabel}>
              {t('actions.undo')}
            </AppText>
          </AppPressable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: sizes.screenPadding,
    right: sizes.screenPadding,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: 14 },
  undoButton: {
    minWidth: sizes.minimumTouchTarget,
    minHeight: sizes.minimumTouchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  undoLabel: { textDecorationLine: 'underline' },
});
