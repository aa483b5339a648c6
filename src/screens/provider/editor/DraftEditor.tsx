import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorFooter } from '@/components/editor/EditorFooter';
import { LeaveSheet } from '@/components/editor/LeaveSheet';
import { PaymentNotice } from '@/components/editor/PaymentNotice';
import { RestoredNotice } from '@/components/editor/RestoredNotice';
import { Button } from '@/components/ui/Button';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import { useToast } from '@/components/ui/useToast';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import type { EditorSource } from '@/hooks/editor/useEditorSource';
import { useFieldReveal } from '@/hooks/editor/useFieldReveal';
import { useFundingTotal } from '@/hooks/editor/useFundingTotal';
import { useLeaveGuard } from '@/hooks/editor/useLeaveGuard';
import { useProjectForm } from '@/hooks/editor/useProjectForm';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { EDITOR_SECTIONS } from '@/utils/editor/editorSections';
import { findPublishProblem } from '@/utils/editor/projectForm';
import { getPaymentOutcome } from '@/utils/paymentOutcome';

import { DraftSections } from './DraftSections';
import { FundingSheet } from './FundingSheet';
import { useProjectSubmit } from './useProjectSubmit';
import { usePublishedRedirect } from './usePublishedRedirect';

interface DraftEditorProps {
  source: EditorSource;
  /** A route parameter, so that the checkout page's return link can open the funding sheet. */
  isPaymentStep: boolean;
}

export function DraftEditor({ source, isPaymentStep }: DraftEditorProps): ReactElement {
  const { project, draftStore } = source;
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useRootNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const projectForm = useProjectForm(source);
  const { form, hasUnsavedChanges, isRestored, isSaving, discardChanges } = projectForm;
  const initialSection = draftStore.getState().openTask ? 'tasks' : 'details';
  const { section, showSection, revealField } = useFieldReveal(form, initialSection);
  const submitProject = useProjectSubmit(projectForm, revealField);
  const total = useFundingTotal(form.control);
  const isDraft = !project || project.state === 'draft';
  const leaveGuard = useLeaveGuard(hasUnsavedChanges && isDraft, draftStore);
  const nextSection = EDITOR_SECTIONS[EDITOR_SECTIONS.indexOf(section) + 1];
  usePublishedRedirect(source);

  function saveDraft(onSaved?: () => void): void {
    submitProject(() => {
      showToast({ message: t('draftSaved') });
      onSaved?.();
    });
  }

  function startPublishing(): void {
    submitProject(() => navigation.setParams({ step: 'payment' }), findPublishProblem);
  }

  function renderNotice(): ReactNode {
    if (isRestored) return <RestoredNotice onDiscard={discardChanges} />;
    const outcome = project && !isPaymentStep ? getPaymentOutcome(project) : undefined;
    return outcome && <PaymentNotice outcome={outcome} onView={startPublishing} />;
  }

  const serverActionProps = { busy: isSaving, disabled: !isOnline };
  return (
    <ScreenLayout
      scroll={false}
      header={
        <>
          <StackHeader
            backIcon="close"
            onBack={() => navigation.goBack()}
            title={t(project ? 'titles.draft' : 'titles.new')}
            actions={
              <Button
                variant="text"
                label={t('common:actions.save')}
                onPress={() => saveDraft()}
                {...serverActionProps}
              />
            }
          />
          <SegmentedControl
            role="tab"
            label={t('sectionsLabel')}
            options={EDITOR_SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
            value={section}
            onChange={showSection}
          />
        </>
      }
      footer={
        <EditorFooter
          total={total}
          isOnline={isOnline}
          action={
            nextSection
              ? { label: t('footer.next'), onPress: () => showSection(nextSection) }
              : { label: t('footer.publish'), onPress: startPublishing, ...serverActionProps }
          }
        />
      }
    >
      <DraftSections
        section={section}
        control={form.control}
        draftStore={draftStore}
        notice={renderNotice()}
      />
      <LeaveSheet guard={leaveGuard} isOnline={isOnline} onSave={saveDraft} onDiscard={discardChanges} />
      {project && (
        <FundingSheet
          project={project}
          // The sheet pays for the saved draft, so it stays closed while the form shows another one.
          visible={isPaymentStep && isDraft && isFocused && !hasUnsavedChanges}
          onClose={() => navigation.setParams({ step: undefined })}
        />
      )}
    </ScreenLayout>
  );
}
