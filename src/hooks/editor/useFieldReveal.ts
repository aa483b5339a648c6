import { useEffect, useState } from 'react';

import { getFieldSection, type EditorSection, type ProjectFieldPath } from '@/utils/editor/editorSections';
import type { ProjectForm } from '@/utils/editor/projectForm';

interface FieldReveal {
  section: EditorSection;
  showSection: (section: EditorSection) => void;
  /** Shows the field's section, then focuses the field. */
  revealField: (path: ProjectFieldPath) => void;
}

export function useFieldReveal(form: ProjectForm, initialSection: EditorSection): FieldReveal {
  const [view, setView] = useState<{ section: EditorSection; path?: ProjectFieldPath }>({
    section: initialSection,
  });

  useEffect(() => {
    if (view.path) form.setFocus(view.path);
  }, [form, view]);

  return {
    section: view.section,
    showSection: (section) => setView({ section }),
    revealField: (path) => setView({ section: getFieldSection(path), path }),
  };
}
