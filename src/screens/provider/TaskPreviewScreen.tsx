import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskRunner } from '@/components/tasks/TaskRunner';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { Button } from '@/components/ui/Button';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { RootScreenProps } from '@/navigation/routes';
import { createEditedAnswer, type DraftAnswers } from '@/utils/answers/draftAnswer';

export function TaskPreviewScreen({ route, navigation }: RootScreenProps<'TaskPreview'>): ReactElement {
  const { t } = useTranslation('tasks', { keyPrefix: 'preview' });
  const [answers, setAnswers] = useState<DraftAnswers>({});
  const [hasSeenSummary, setHasSeenSummary] = useState(false);

  return (
    <TaskRunner
      tasks={route.params.tasks}
      answers={answers}
      hasSeenSummary={hasSeenSummary}
      status={<StatusBadge tone="accent" label={t('badge')} />}
      summaryFooter={
        <ActionFooter caption={t('caption')}>
          <Button label={t('close')} onPress={() => navigation.goBack()} />
        </ActionFooter>
      }
      onChange={(task, input) => setAnswers({ ...answers, [task.id]: createEditedAnswer(task, input) })}
      onLastTaskPassed={() => setHasSeenSummary(true)}
      onClose={() => navigation.goBack()}
    />
  );
}
