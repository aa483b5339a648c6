import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { WorkProgress } from '@/hooks/work/useMyWork';
import type { AppliedProject } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';

interface WorkProgressRowProps {
  project: AppliedProject;
  progress: WorkProgress;
  onContinue: () => void;
}

export function WorkProgressRow({ project, progress, onContinue }: WorkProgressRowProps): ReactElement {
  const { t } = useTranslation('work');
  const { answeredCount, isReadyToSubmit } = progress;
  const progressText = t('progress', { answered: answeredCount, total: project.taskCount });

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <ProgressBar
          label={progressText}
          value={isReadyToSubmit ? project.taskCount : answeredCount}
          max={project.taskCount}
          tone={isReadyToSubmit ? 'success' : 'accent'}
        />
        {isReadyToSubmit ? (
          <IconText icon={CircleCheck} tone="success" text={t('badges.readyToSubmit')} />
        ) : (
          <AppText variant="secondary" tone="muted">
            {progressText}
          </AppText>
        )}
      </View>
      <Button
        compact
        label={t('continue')}
        aria-label={t('continueProject', { title: project.title })}
        onPress={onContinue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.sm },
});
