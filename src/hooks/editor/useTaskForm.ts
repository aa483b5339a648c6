import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { TaskType } from '@/services/api/generated/types.gen';
import type { EditorDraftStore } from '@/stores/editorDrafts';
import {
  createTaskFormValues,
  taskFormSchema,
  toTaskFormValues,
  type EditorTask,
  type TaskFormValues,
} from '@/utils/editor/taskForm';
import { isSameJson } from '@/utils/isSameJson';

export interface TaskFormState {
  form: UseFormReturn<TaskFormValues, unknown, EditorTask>;
  /** The open task's index, null for a new task, and undefined while the sheet is closed. */
  index: number | null | undefined;
  openNewTask: (type: TaskType) => void;
  openTask: (index: number, task: EditorTask) => void;
  closeTask: () => void;
  hasChanges: () => boolean;
}

/** The task sheet has a form of its own, so typing in it neither renders nor validates the task list. */
export function useTaskForm(draftStore: EditorDraftStore, tasks: readonly EditorTask[]): TaskFormState {
  const [restoredTask] = useState(() => draftStore.getState().openTask);
  const [index, setIndex] = useState(() => {
    if (!restoredTask) return undefined;
    // Another phone can have removed the task since it was stored.
    return restoredTask.index !== null && restoredTask.index < tasks.length ? restoredTask.index : null;
  });
  const form = useForm({
    defaultValues: restoredTask?.values ?? createTaskFormValues('singleChoice'),
    resolver: zodResolver(taskFormSchema),
  });

  useEffect(() => {
    if (index === undefined) return undefined;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => draftStore.setState({ openTask: { index, values } }),
    });
  }, [form, draftStore, index]);

  function showValues(nextIndex: number | null, values: TaskFormValues): void {
    form.reset(values);
    setIndex(nextIndex);
  }

  function hasChanges(): boolean {
    const values = form.getValues();
    const task = typeof index === 'number' ? tasks[index] : undefined;
    return !isSameJson(values, task ? toTaskFormValues(task) : createTaskFormValues(values.type));
  }

  return {
    form,
    index,
    openNewTask: (type) => showValues(null, createTaskFormValues(type)),
    openTask: (taskIndex, task) => showValues(taskIndex, toTaskFormValues(task)),
    closeTask: () => {
      setIndex(undefined);
      draftStore.setState({ openTask: null });
    },
    hasChanges,
  };
}
