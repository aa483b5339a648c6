import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTaskTypeLabel, TASK_TYPE_ICONS } from '@/components/tasks/taskTypes';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import type { Task } from '@/services/api/generated/types.gen';

const COLLAPSED_TASK_COUNT = 6;

interface ProjectTaskListProps {
  tasks: readonly Task[];
}

export function ProjectTaskList({ tasks }: ProjectTaskListProps): ReactElement {
  const { t } = useTranslation(['provider', 'tasks']);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownTasks = isExpanded ? tasks : tasks.slice(0, COLLAPSED_TASK_COUNT);

  return (
    <ListGroup>
      {tasks.length === 0 && <ListItem title={t('tasks.none')} subtitle={t('tasks.noneHint')} />}
      {shownTasks.map(({ id, order, type, prompt, required }) => (
        <ListItem
          key={id}
          icon={TASK_TYPE_ICONS[type]}
          title={t('tasks:numberedPrompt', { number: order + 1, prompt })}
          titleLines={3}
          subtitle={required ? getTaskTypeLabel(type) : t('tasks.optional', { type: getTaskTypeLabel(type) })}
        />
      ))}
      {shownTasks.length < tasks.length && (
        <Button
          variant="text"
          label={t('tasks.showAll', { count: tasks.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
