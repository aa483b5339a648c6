import { useToast } from '@/components/ui/useToast';
import type { ProjectFormState } from '@/hooks/editor/useProjectForm';
import { getErrorMessage, getRefusal } from '@/services/api/apiErrors';
import { findFirstErrorPath, toFieldPath, type ProjectFieldPath } from '@/utils/editor/editorSections';
import type { FieldProblem, ProjectFormOutput } from '@/utils/editor/projectForm';
import { playErrorHaptic } from '@/utils/haptics';

type SubmitProject = (
  onSaved: () => void,
  findProblem?: (output: ProjectFormOutput) => FieldProblem | undefined,
) => void;

/** Returns a function that validates and saves the form, and moves to the first field that stops it. */
export function useProjectSubmit(
  { form, hasUnsavedChanges, saveProject }: ProjectFormState,
  revealField: (path: ProjectFieldPath) => void,
): SubmitProject {
  const showToast = useToast();

  function refuseField(path: ProjectFieldPath | undefined): void {
    playErrorHaptic();
    if (path) revealField(path);
  }

  async function saveChanges(output: ProjectFormOutput, onSaved: () => void): Promise<void> {
    try {
      // Saving makes a new revision, which would orphan the open charge of an unchanged draft.
      if (hasUnsavedChanges) await saveProject(output);
      onSaved();
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
      refuseField(toFieldPath(getRefusal(error)?.field));
    }
  }

  return (onSaved, findProblem) => {
    void form.handleSubmit(
      async (output) => {
        const problem = findProblem?.(output);
        if (!problem) return saveChanges(output, onSaved);
        form.setError(problem.path, { message: problem.message });
        refuseField(problem.path);
      },
      (errors) => refuseField(findFirstErrorPath(errors)),
    )();
  };
}
