import Eye from 'lucide-react-native/icons/eye';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useIsNarrowScreen } from '@/hooks/device/useIsNarrowScreen';
import { spacing } from '@/theme/tokens';
import type { ProjectFormControl } from '@/utils/editor/projectForm';

interface TaskListHeaderProps {
  control: ProjectFormControl;
  taskCount: number;
  onPreview: () => void;
}

export function TaskListHeader({ control, taskCount, onPreview }: TaskListHeaderProps): ReactElement {
  const { t } = useTranslation('editor');
  const isNarrowScreen = useIsNarrowScreen();
  const error = useFormState({ control, name: 'tasks' }).errors.tasks?.message;

  if (taskCount === 0) {
    const emptyText = { title: t('tasks.emptyTitle'), message: t('tasks.emptyMessage') };
    return (
      <View style={styles.empty}>
        {error !== undefined && <Notice tone="danger" message={error} />}
        {/* The illustration would push the task types off a small screen. */}
        {isNarrowScreen ? (
          <Notice icon={ListChecks} {...emptyText} />
        ) : (
          <EmptyState icon={ListChecks} {...emptyText} />
        )}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <AppText variant="itemTitle" role="heading">
        {t('tasks.count', { count: taskCount })}
      </AppText>
      <Button variant="text" icon={Eye} label={t('tasks.preview')} onPress={onPreview} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: spacing.sm, paddingVertical: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
