import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import { getRefusal } from '@/services/api/apiErrors';
import type { OwnedProject } from '@/services/api/generated/types.gen';
import { EMPTY_EDITOR_DRAFT, moveEditorDraft } from '@/stores/editorDrafts';
import {
  createProjectFormValues,
  projectFormSchema,
  toProjectFormValues,
  type ProjectForm,
  type ProjectFormOutput,
  type ProjectFormValues,
} from '@/utils/editor/projectForm';
import { isSameJson } from '@/utils/isSameJson';

import type { EditorSource } from './useEditorSource';
import { useSaveProject } from './useSaveProject';

export interface ProjectFormState {
  form: ProjectForm;
  hasUnsavedChanges: boolean;
  /** Whether the form holds changes that an earlier visit left on the phone. */
  isRestored: boolean;
  isSaving: boolean;
  /** Rejects with the request's error, and then keeps the changes on the phone. */
  saveProject: (output: ProjectFormOutput) => Promise<void>;
  discardChanges: () => void;
}

function getSavedValues(project: OwnedProject | undefined): ProjectFormValues {
  return project ? toProjectFormValues(project) : createProjectFormValues();
}

function getInitialValues({ project, draftStore }: EditorSource): ProjectFormValues {
  const { values } = draftStore.getState();
  if (!values) return getSavedValues(project);
  if (!project || project.state === 'draft') return values;
  // The project can have been published from another phone since these values were stored.
  return { ...getSavedValues(project), title: values.title, description: values.description };
}

/** The editor's form. Every change that differs from the saved project is stored on the phone. */
export function useProjectForm(source: EditorSource): ProjectFormState {
  const { project, draftStore } = source;
  const navigation = useRootNavigation();
  const { id: userId } = useCurrentUser();
  const saveMutation = useSaveProject(project);
  const hasUnsavedChanges = useStore(draftStore, (draft) => draft.values !== null);
  const [isRestored, setIsRestored] = useState(hasUnsavedChanges);
  const [savedValues, setSavedValues] = useState(() => getSavedValues(project));
  const [baseRevision, setBaseRevision] = useState(
    hasUnsavedChanges ? draftStore.getState().baseRevision : project?.revision,
  );
  const [defaultValues] = useState(() => getInitialValues(source));
  const form = useForm({
    defaultValues,
    resolver: zodResolver(projectFormSchema),
    mode: 'onTouched',
    // The first error can be in a section that is not mounted: see useFieldReveal.
    shouldFocusError: false,
  });

  useEffect(() => {
    function storeChanges(): void {
      const values = form.getValues();
      draftStore.setState({ values: isSameJson(values, savedValues) ? null : values, baseRevision });
    }
    storeChanges();
    return form.subscribe({ formState: { values: true }, callback: storeChanges });
  }, [form, draftStore, savedValues, baseRevision]);

  async function saveProject(output: ProjectFormOutput): Promise<void> {
    // A copy, because the form changes its values in place while the request runs.
    const sentValues = structuredClone(form.getValues());
    const saved = await saveMutation.mutateAsync({ output, baseRevision }).catch((error: unknown) => {
      // The refusal tells the provider that saving again replaces the newer version.
      if (getRefusal(error)?.code === 'EDIT_CONFLICT') setBaseRevision(undefined);
      throw error;
    });
    setBaseRevision(saved.revision);
    if (!project) {
      moveEditorDraft(draftStore, userId, saved.id);
      navigation.setParams({ projectId: saved.id });
    }
    // The screen can close before the effect above sees `sentValues`.
    if (isSameJson(form.getValues(), sentValues)) draftStore.setState({ values: null });
    setSavedValues(sentValues);
    setIsRestored(false);
  }

  function discardChanges(): void {
    const latestValues = getSavedValues(project);
    form.reset(latestValues);
    setSavedValues(latestValues);
    setBaseRevision(project?.revision);
    draftStore.setState(EMPTY_EDITOR_DRAFT);
    setIsRestored(false);
  }

  return {
    form,
    hasUnsavedChanges,
    isRestored: isRestored && hasUnsavedChanges,
    isSaving: saveMutation.isPending,
    saveProject,
    discardChanges,
  };
}
