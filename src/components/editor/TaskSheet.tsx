import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionGroup } from '@/components/ui/ActionGroup';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/useToast';
import type { TaskFormState } from '@/hooks/editor/useTaskForm';
import type { TaskListState } from '@/hooks/editor/useTaskList';
import { editorLimits } from '@/utils/editor/editorLimits';
import type { EditorTask } from '@/utils/editor/taskForm';
import { playErrorHaptic } from '@/utils/haptics';

import { DiscardSheet } from './DiscardSheet';
import { TaskFields } from './TaskFields';

interface TaskSheetProps {
  taskForm: TaskFormState;
  taskList: TaskListState;
}

export function TaskSheet({ taskForm, taskList }: TaskSheetProps): ReactElement | null {
  const { t } = useTranslation(['editor', 'common']);
  const showToast = useToast();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { form, index, closeTask, hasChanges } = taskForm;
  const listedTask = typeof index === 'number' ? taskList.tasks[index] : undefined;

  function saveTask(onSaved?: (task: EditorTask) => void): void {
    void form.handleSubmit((task) => {
      taskList.saveTask(listedTask?.order ?? null, task);
      closeTask();
      onSaved?.(task);
    }, playErrorHaptic)();
  }

  function duplicateTask(taskIndex: number): void {
    saveTask((task) => {
      taskList.insertTask(taskIndex + 1, task);
      showToast({ message: t('tasks.duplicated') });
    });
  }

  function deleteTask(taskIndex: number, task: EditorTask): void {
    taskList.removeTask(taskIndex);
    closeTask();
    showToast({ message: t('tasks.deleted'), onUndo: () => taskList.insertTask(taskIndex, task) });
  }

  return (
    <Sheet
      visible={index !== undefined}
      onClose={() => (hasChanges() ? setIsConfirmingDiscard(true) : closeTask())}
      title={listedTask ? t('task.title', { position: listedTask.order + 1 }) : t('task.newTitle')}
      footer={
        <ActionGroup
          direction="row"
          caption={taskList.isFull ? t('tasks.limitReached', editorLimits.taskCount) : undefined}
        >
          {listedTask && (
            <>
              <IconButton
                icon={Trash2}
                tone="danger"
                label={t('tasks.delete')}
                onPress={() => deleteTask(listedTask.order, listedTask)}
              />
              <IconButton
                icon={Copy}
                label={t('tasks.duplicate')}
                disabled={taskList.isFull}
                onPress={() => duplicateTask(listedTask.order)}
              />
            </>
          )}
          <Button
            label={listedTask ? t('common:actions.done') : t('task.add')}
            onPress={() => saveTask()}
            style={styles.saveButton}
          />
        </ActionGroup>
      }
    >
      <TaskFields control={form.control} isNew={!listedTask} />
      <DiscardSheet
        visible={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        message={t('discard.taskMessage')}
        onConfirm={() => {
          setIsConfirmingDiscard(false);
          closeTask();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});
