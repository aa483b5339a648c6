import type { ReactElement, ReactNode } from 'react';

import { AudienceSection } from '@/components/editor/AudienceSection';
import { DetailsSection } from '@/components/editor/DetailsSection';
import { FormScrollView } from '@/components/editor/FormScrollView';
import { TaskListHeader } from '@/components/editor/TaskListHeader';
import { TaskSheet } from '@/components/editor/TaskSheet';
import { TasksSection } from '@/components/editor/TasksSection';
import { useDeviceServices } from '@/hooks/device/useDeviceServices';
import { useAudienceEstimate } from '@/hooks/editor/useAudienceEstimate';
import { useTaskForm } from '@/hooks/editor/useTaskForm';
import { useTaskList } from '@/hooks/editor/useTaskList';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import type { EditorDraftStore } from '@/stores/editorDrafts';
import type { EditorSection } from '@/utils/editor/editorSections';
import type { ProjectFormControl } from '@/utils/editor/projectForm';

interface DraftSectionsProps {
  section: EditorSection;
  control: ProjectFormControl;
  draftStore: EditorDraftStore;
  /** Shown above the details, which is the section that opens first. */
  notice: ReactNode;
}

export function DraftSections({ section, control, draftStore, notice }: DraftSectionsProps): ReactElement {
  const navigation = useRootNavigation();
  const { DatePicker } = useDeviceServices();
  // Outside the tasks section, so that Undo still works after the user has moved to another section.
  const taskList = useTaskList(control);
  const { tasks } = taskList;
  const taskForm = useTaskForm(draftStore, tasks);

  return (
    <>
      {section === 'details' && (
        <FormScrollView>
          {notice}
          <DetailsSection control={control} DatePicker={DatePicker} />
        </FormScrollView>
      )}
      {section === 'audience' && <LiveAudienceSection control={control} />}
      {section === 'tasks' && (
        <TasksSection
          tasks={tasks}
          isFull={taskList.isFull}
          header={
            <TaskListHeader
              control={control}
              taskCount={tasks.length}
              onPreview={() => navigation.navigate('TaskPreview', { tasks })}
            />
          }
          onAdd={taskForm.openNewTask}
          onEdit={taskForm.openTask}
          onMove={taskList.moveTask}
        />
      )}
      <TaskSheet taskForm={taskForm} taskList={taskList} />
    </>
  );
}

function LiveAudienceSection({ control }: Pick<DraftSectionsProps, 'control'>): ReactElement {
  const estimate = useAudienceEstimate(control);
  return (
    <FormScrollView>
      <AudienceSection control={control} estimate={estimate} />
    </FormScrollView>
  );
}
