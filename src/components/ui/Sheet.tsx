import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Divider } from './Divider';
import { IconButton } from './IconButton';
import { InputScrollView } from './InputScrollView';
import { SheetModal } from './SheetModal';
import { useIsFirstInSheetQueue, useSheetQueue } from './sheetQueue';

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  /** Called once the sheet has left the screen. */
  onClosed?: () => void;
  title: string;
  /** Leaves the title to screen readers, for content that has its own. */
  hideTitle?: boolean;
  subtitle?: string;
  leading?: ReactNode;
  headerAction?: ReactNode;
  /** Stays below the body and above the keyboard. */
  footer?: ReactNode;
  /** When false, the sheet takes the full height, for a list that scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
}

/** A bottom sheet. Its children are mounted only while it is on screen. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isParentClosing } = useSheetQueue();
  const isVisible = props.visible && !isParentClosing;
  // The last visible props stay on screen during the exit, when the caller's data may be gone.
  const [shownProps, setShownProps] = useState<SheetProps | null>(null);
  if (isVisible && props !== shownProps) setShownProps(props);

  const unmountContent = useCallback(() => {
    setShownProps(null);
  }, []);

  const isMounted = shownProps !== null;
  const notifyClosed = useEffectEvent(() => props.onClosed?.());
  useEffect(() => {
    if (!isMounted) return undefined;
    return () => notifyClosed();
  }, [isMounted]);

  if (!shownProps) return null;
  return <QueuedSheet {...shownProps} visible={isVisible} onExited={unmountContent} />;
}

function QueuedSheet({
  visible,
  onClose,
  onExited,
  title,
  hideTitle = false,
  subtitle,
  leading,
  headerAction,
  footer,
  scroll = true,
  children,
}: SheetProps & { onExited: () => void }): ReactElement | null {
  const { t } = useTranslation('ui');
  const isFirstInQueue = useIsFirstInSheetQueue();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  // A sheet that is closed before its turn has no exit to wait for.
  useEffect(() => {
    if (!visible && !isFirstInQueue) onExited();
  }, [visible, isFirstInQueue, onExited]);

  if (!isFirstInQueue) return null;

  const header = !hideTitle && (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText tone="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {headerAction}
      <IconButton variant="plain" icon={X} label={t('actions.close')} onPress={onClose} />
    </View>
  );

  return (
    <SheetModal label={title} fullHeight={!scroll} {...{ visible, onClose, onExited, header }}>
      {scroll ? (
        <InputScrollView
          alwaysBounceVertical={false}
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          style={styles.scrollView}
          contentContainerStyle={styles.body}
        >
          {children}
        </InputScrollView>
      ) : (
        <View style={[styles.body, styles.fixedBody]}>{children}</View>
      )}
      {Math.floor(contentHeight) > Math.ceil(viewportHeight) && <Divider />}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: sizes.screenPadding,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1 },
  scrollView: { flexGrow: 0 },
  body: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  fixedBody: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
