import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PagedList } from '@/components/ui/PagedList';
import { Panel } from '@/components/ui/Panel';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonPanels } from '@/components/ui/SkeletonPanels';
import { StackHeader } from '@/components/ui/StackHeader';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useOwnedProject } from '@/hooks/ownedProjects/useOwnedProject';
import { useTextAnswers } from '@/hooks/results/useTextAnswers';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';
import { formatDay } from '@/utils/formatDate';

export function TextAnswersScreen({ route, navigation }: RootScreenProps<'TextAnswers'>): ReactElement {
  const { projectId, taskId } = route.params;
  const { t } = useTranslation('results');
  const isOnline = useIsOnline();
  const { query, items } = useTextAnswers(projectId, taskId);
  const task = useOwnedProject(projectId).data?.tasks.find(({ id }) => id === taskId);

  return (
    <ScreenLayout
      scroll={false}
      header={<StackHeader title={t('text.title')} onBack={() => navigation.goBack()} />}
    >
      <PagedList
        query={query}
        items={items}
        header={
          <>
            {!isOnline && items && <OfflineBanner />}
            {task && (
              <AppText variant="title" role="heading">
                {task.prompt}
              </AppText>
            )}
          </>
        }
        keyExtractor={(answer) => answer.id}
        renderItem={({ item: { text, participantCode, submittedAt } }) => (
          <Panel style={styles.answer}>
            <AppText selectable>{text}</AppText>
            <AppText variant="secondary" tone="muted">
              {t('text.byline', { code: participantCode, day: formatDay(submittedAt) })}
            </AppText>
          </Panel>
        )}
        skeleton={
          <Skeleton>
            <SkeletonPanels panelCount={5}>
              <SkeletonBlock />
              <SkeletonBlock width="75%" />
              <SkeletonBlock width="45%" height={12} />
            </SkeletonPanels>
          </Skeleton>
        }
        empty={
          <EmptyState
            icon={MessageSquareText}
            title={t('text.emptyTitle')}
            message={t('text.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.sm },
});
