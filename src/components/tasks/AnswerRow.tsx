import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { AnswerValue, Task } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { RATINGS } from '@/utils/answers/answerLimits';
import { formatAnswer } from '@/utils/answers/formatAnswer';

interface AnswerRowProps {
  number: number;
  task: Task;
  value: AnswerValue | null;
  emptyLabel?: string;
}

export function AnswerRow({ number, task, value, emptyLabel }: AnswerRowProps): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <View accessible style={styles.row}>
      <AppText variant="secondary" tone="muted">
        {t('numberedPrompt', { number, prompt: task.prompt })}
      </AppText>
      <View style={styles.answer}>
        {task.type === 'rating' &&
          typeof value === 'number' &&
          RATINGS.map((rating) => (
            <Icon key={rating} icon={Star} size={18} tone="accent" filled={rating <= value} />
          ))}
        <AppText variant="bodyStrong" tone={value === null ? 'muted' : 'default'} style={styles.text}>
          {value === null ? (emptyLabel ?? t('skipped')) : formatAnswer(task, value)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
  answer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
