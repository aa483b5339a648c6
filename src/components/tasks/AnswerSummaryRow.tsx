import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components/ui/ListItem';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { Task } from '@/services/api/generated/types.gen';
import type { AnswerProblem } from '@/utils/answers/checkAnswer';
import type { DraftAnswer } from '@/utils/answers/draftAnswer';
import { formatAnswer } from '@/utils/answers/formatAnswer';

interface AnswerSummaryRowProps {
  number: number;
  task: Task;
  answer: DraftAnswer | undefined;
  problem: AnswerProblem | undefined;
  onPress: () => void;
}

const APPEARANCES = {
  answered: { icon: CircleCheck, iconTone: 'success', titleTone: 'default' },
  skipped: { icon: CircleMinus, iconTone: 'muted', titleTone: 'muted' },
  problem: { icon: CircleAlert, iconTone: 'danger', titleTone: 'danger' },
} as const;

export function AnswerSummaryRow({
  number,
  task,
  answer,
  problem,
  onPress,
}: AnswerSummaryRowProps): ReactElement {
  const { t } = useTranslation('tasks');
  const value = answer?.value ?? null;
  const validAppearance = value === null ? APPEARANCES.skipped : APPEARANCES.answered;

  return (
    <ListItem
      {...(problem ? APPEARANCES.problem : validAppearance)}
      title={problem?.message ?? formatAnswer(task, value)}
      titleLines={2}
      subtitle={t(task.required ? 'numberedPrompt' : 'numberedOptionalPrompt', {
        number,
        prompt: task.prompt,
      })}
      subtitleLines={2}
      trailing={
        answer?.replacedInput !== undefined && <StatusBadge tone="info" label={t('replaced.badge')} />
      }
      onPress={onPress}
    />
  );
}
