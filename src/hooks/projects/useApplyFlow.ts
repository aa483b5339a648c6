import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { AttributeName } from '@/components/attributes/profileAttributes';
import { useStoreApplication } from '@/hooks/answers/useStoreApplication';
import { useProfileEditor } from '@/hooks/profile/useProfileEditor';
import { getErrorMessage, getRefusal } from '@/services/api/apiErrors';
import { applyToProjectMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { Application, EvaluatedCondition } from '@/services/api/generated/types.gen';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

interface ApplyFlowOptions {
  projectId: string;
  /** Opens the consent form without first asking the server, which would refuse. */
  needsConsent: boolean;
  onApplied: (application: Application) => void;
}

type ApplyStep =
  | { name: 'idle' }
  | { name: 'consent' }
  | { name: 'refused'; conditions: EvaluatedCondition[] }
  | { name: 'completingProfile'; remainingAttributes: AttributeName[] };

export interface ApplyFlow {
  step: ApplyStep;
  isApplying: boolean;
  /** The message of a failure that has no step of its own. */
  error: string | undefined;
  attributeEditor: ReturnType<typeof useProfileEditor<AttributeName>>;
  startApply: () => void;
  acceptConsent: () => void;
  /** Asks for each attribute in turn, then applies again. */
  completeProfile: (attributes: AttributeName[]) => void;
  /** Asks for one attribute, and does not apply. */
  addAttribute: (attribute: AttributeName) => void;
  closeStep: () => void;
}

const IDLE_STEP: ApplyStep = { name: 'idle' };

/** Apply, with the steps that the server's verdict can lead to. */
export function useApplyFlow({ projectId, needsConsent, onApplied }: ApplyFlowOptions): ApplyFlow {
  const [step, setStep] = useState(IDLE_STEP);
  const [error, setError] = useState<string>();
  const storeApplication = useStoreApplication();
  const mutation = useMutation({
    ...applyToProjectMutation(),
    onSuccess: storeApplication,
    meta: { invalidates: ['getProject', 'searchProjects', 'countProjects', 'listApplications'] },
  });
  const attributeEditor = useProfileEditor<AttributeName>(() => {
    if (step.name === 'completingProfile') completeProfile(step.remainingAttributes);
  });

  function handleFailure(failure: unknown): void {
    const refusal = getRefusal(failure);
    if (refusal?.code === 'CONSENT_REQUIRED') {
      setStep({ name: 'consent' });
      return;
    }
    playErrorHaptic();
    if (refusal?.conditions) {
      setStep({ name: 'refused', conditions: refusal.conditions });
      return;
    }
    setStep(IDLE_STEP);
    setError(getErrorMessage(failure));
  }

  function sendApplication(consentAccepted: boolean): void {
    setError(undefined);
    mutation.mutate(
      { path: { id: projectId }, body: { consentAccepted } },
      {
        onError: handleFailure,
        onSuccess: (application) => {
          playSuccessHaptic();
          setStep(IDLE_STEP);
          onApplied(application);
        },
      },
    );
  }

  function completeProfile([attribute, ...remainingAttributes]: AttributeName[]): void {
    if (attribute === undefined) {
      setStep(IDLE_STEP);
      sendApplication(false);
      return;
    }
    setStep({ name: 'completingProfile', remainingAttributes });
    attributeEditor.editField(attribute);
  }

  return {
    step,
    isApplying: mutation.isPending,
    error,
    attributeEditor,
    startApply: () => (needsConsent ? setStep({ name: 'consent' }) : sendApplication(false)),
    acceptConsent: () => sendApplication(true),
    completeProfile,
    addAttribute: (attribute) => {
      setStep(IDLE_STEP);
      attributeEditor.editField(attribute);
    },
    closeStep: () => {
      if (!mutation.isPending) setStep(IDLE_STEP);
    },
  };
}
