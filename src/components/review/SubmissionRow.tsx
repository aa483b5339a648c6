import User from 'lucide-react-native/icons/user';
import UserPen from 'lucide-react-native/icons/user-pen';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useIsNarrowScreen } from '@/hooks/device/useIsNarrowScreen';
import type { SubmissionSummary } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { countDaysUntil, formatDay } from '@/utils/formatDate';
import { formatDuration } from '@/utils/formatDuration';
import { playSelectionHaptic } from '@/utils/haptics';

const DUE_SOON_DAY_COUNT = 2;

interface SubmissionRowProps {
  submission: SubmissionSummary;
  showProjectTitle: boolean;
  /** Undefined outside selection mode. */
  selected: boolean | undefined;
  onOpen: () => void;
  onToggle: () => void;
}

export function SubmissionRow({
  submission,
  showProjectTitle,
  selected,
  onOpen,
  onToggle,
}: SubmissionRowProps): ReactElement {
  const { t } = useTranslation('review');
  const isNarrowScreen = useIsNarrowScreen();
  const isSelectable = selected !== undefined;
  const { participantCode, secondsTaken, submittedAt, isFast, isProfileChanged } = submission;
  const daysLeft = countDaysUntil(submission.autoApprovesAt);
  const dueLabel = daysLeft > 0 ? t('queue.daysLeft', { count: daysLeft }) : t('queue.dueToday');

  function toggleSelection(): void {
    playSelectionHaptic();
    onToggle();
  }

  return (
    <AppPressable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={selected}
      onPress={isSelectable ? toggleSelection : onOpen}
      onLongPress={toggleSelection}
      style={styles.row}
    >
      {isSelectable && (
        <View style={!isNarrowScreen && styles.selectionMark}>
          <SelectionMark role="checkbox" selected={selected} />
        </View>
      )}
      {!isSelectable && !isNarrowScreen && <IconTile icon={User} tone="muted" />}
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong">{t('participant', { code: participantCode })}</AppText>
          {daysLeft <= DUE_SOON_DAY_COUNT ? (
            <StatusBadge tone="warning" label={dueLabel} />
          ) : (
            <AppText variant="secondary" tone="muted">
              {dueLabel}
            </AppText>
          )}
        </View>
        {showProjectTitle && (
          <AppText variant="secondary" numberOfLines={1}>
            {submission.projectTitle}
          </AppText>
        )}
        <AppText variant="secondary" tone="muted">
          {t('queue.took', { duration: formatDuration(secondsTaken), day: formatDay(submittedAt) })}
        </AppText>
        {(isFast || isProfileChanged) && (
          <View style={styles.marks}>
            {isFast && <StatusBadge tone="accent" icon={Zap} label={t('marks.fast')} />}
            {isProfileChanged && <StatusBadge tone="info" icon={UserPen} label={t('marks.profileChanged')} />}
          </View>
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  // As wide as the tile that it replaces, so that the text does not move.
  selectionMark: { width: 40, alignItems: 'center' },
  content: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: 6 },
});
