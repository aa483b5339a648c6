import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { StatRow } from '@/components/ui/StatRow';
import type { TaskResult } from '@/services/api/generated/types.gen';
import { formatDecimal } from '@/utils/formatNumber';

import { ChoiceBars } from './ChoiceBars';
import { RatingDistribution } from './RatingDistribution';
import { TextSamples } from './TextSamples';

const NUMBER_STATISTICS = ['min', 'median', 'mean', 'max'] as const;

interface TaskResultPanelProps {
  result: TaskResult;
  onOpenTextAnswers: () => void;
}

export function TaskResultPanel({ result, onOpenTextAnswers }: TaskResultPanelProps): ReactElement {
  const { t } = useTranslation(['results', 'tasks']);
  const { task, answeredCount, skippedCount, distribution, statistics } = result;

  function renderSummary(): ReactNode {
    switch (task.type) {
      case 'singleChoice':
      case 'multiChoice':
        return <ChoiceBars result={result} />;
      case 'shortText':
      case 'longText':
        return <TextSamples result={result} onOpenAll={onOpenTextAnswers} />;
      case 'rating':
        return statistics && <RatingDistribution mean={statistics.mean} distribution={distribution} />;
      case 'number':
        return (
          statistics && (
            <StatRow
              stats={NUMBER_STATISTICS.map((name) => ({
                label: t(`number.${name}`),
                value: formatDecimal(statistics[name]),
              }))}
            />
          )
        );
    }
  }

  const counts = [
    t('task.answered', { count: answeredCount }),
    skippedCount > 0 && t('task.skipped', { count: skippedCount }),
    task.type === 'multiChoice' && t('task.multiChoiceNote'),
  ];

  return (
    <Panel>
      <View style={styles.heading}>
        <AppText variant="itemTitle" role="heading">
          {t('tasks:numberedPrompt', { number: task.order + 1, prompt: task.prompt })}
        </AppText>
        <AppText variant="secondary" tone="muted">
          {counts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {answeredCount > 0 && renderSummary()}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
