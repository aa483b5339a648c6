import type { ReactElement } from 'react';

import { AttributeSheet } from '@/components/attributes/AttributeSheet';
import { ATTRIBUTE_BY_CONDITION_FIELD } from '@/components/attributes/profileAttributes';
import type { ApplyFlow } from '@/hooks/projects/useApplyFlow';
import type { ProjectDetail, User } from '@/services/api/generated/types.gen';

import { ConsentSheet } from './ConsentSheet';
import { RefusalSheet } from './RefusalSheet';

interface ApplySheetsProps {
  applyFlow: ApplyFlow;
  project: ProjectDetail | undefined;
  viewer: User;
  onShowEligibleProjects: () => void;
}

/** The sheet of each step that Apply can lead to. */
export function ApplySheets({
  applyFlow,
  project,
  viewer,
  onShowEligibleProjects,
}: ApplySheetsProps): ReactElement {
  const { step, attributeEditor, closeStep } = applyFlow;
  return (
    <>
      <RefusalSheet
        conditions={step.name === 'refused' ? step.conditions : undefined}
        viewer={viewer}
        onCompleteProfile={(fields) =>
          applyFlow.completeProfile(fields.map((field) => ATTRIBUTE_BY_CONDITION_FIELD[field]))
        }
        onShowEligibleProjects={() => {
          closeStep();
          onShowEligibleProjects();
        }}
        onClose={closeStep}
      />
      <AttributeSheet
        name={attributeEditor.editedField}
        attributes={viewer}
        {...attributeEditor.sheetProps}
      />
      {project?.consentText ? (
        <ConsentSheet
          visible={step.name === 'consent'}
          providerName={project.providerName}
          consentText={project.consentText}
          busy={applyFlow.isApplying}
          onAccept={applyFlow.acceptConsent}
          onClose={closeStep}
        />
      ) : null}
    </>
  );
}
