import { useFieldArray } from 'react-hook-form';

import type { Task } from '@/services/api/generated/types.gen';
import { editorLimits } from '@/utils/editor/editorLimits';
import type { ProjectFormControl } from '@/utils/editor/projectForm';
import { toEditorTask, type EditorTask } from '@/utils/editor/taskForm';

export interface TaskListState {
  /** Each task has an id of the form's own, which follows it when it moves. */
  tasks: Task[];
  isFull: boolean;
  /** Appends the task when `index` is null. */
  saveTask: (index: number | null, task: EditorTask) => void;
  insertTask: (index: number, task: EditorTask) => void;
  moveTask: (fromIndex: number, toIndex: number) => void;
  removeTask: (index: number) => void;
}

export function useTaskList(control: ProjectFormControl): TaskListState {
  const { fields, append, update, insert, move, remove } = useFieldArray({ control, name: 'tasks' });

  return {
    tasks: fields.map((field, order) => ({ ...field, order })),
    isFull: fields.length >= editorLimits.taskCount.max,
    saveTask: (index, task) => (index === null ? append(task, { shouldFocus: false }) : update(index, task)),
    insertTask: (index, task) => insert(index, toEditorTask(task), { shouldFocus: false }),
    moveTask: move,
    removeTask: remove,
  };
}
