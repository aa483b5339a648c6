import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FilterPill } from '@/components/ui/FilterPill';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ReviewProject } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';

interface QueueFilterProps {
  projects: readonly ReviewProject[];
  selectedProjectId: string | undefined;
  waitingCount: number;
  onSelect: (projectId: string | undefined) => void;
}

export function QueueFilter({
  projects,
  selectedProjectId,
  waitingCount,
  onSelect,
}: QueueFilterProps): ReactElement {
  const { t } = useTranslation('review');
  const [isOpen, setIsOpen] = useState(false);
  const allProjectsOption = {
    id: undefined,
    title: t('queue.allProjects'),
    submittedCount: projects.reduce((sum, project) => sum + project.submittedCount, 0),
  };
  const selection = projects.find(({ id }) => id === selectedProjectId) ?? allProjectsOption;

  return (
    <View style={styles.row}>
      <FilterPill
        label={selection.title}
        aria-label={t('queue.filterLabel', { selection: selection.title })}
        trailingIcon={ChevronDown}
        selected={selectedProjectId !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <AppText variant="secondary" tone="muted" style={styles.count}>
        {t('queue.waiting', { count: waitingCount })}
      </AppText>
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={t('queue.filterTitle')}>
        {[allProjectsOption, ...projects].map(({ id, title, submittedCount }) => (
          <OptionRow
            key={id ?? 'all'}
            role="radio"
            label={title}
            description={t('queue.waiting', { count: submittedCount })}
            selected={id === selectedProjectId}
            onPress={() => {
              setIsOpen(false);
              onSelect(id);
            }}
          />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -spacing.xs },
  count: { flexShrink: 0 },
});
