import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveSheet } from '@/components/editor/LeaveSheet';
import { ProjectTextFields } from '@/components/editor/ProjectTextFields';
import { RestoredNotice } from '@/components/editor/RestoredNotice';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StackHeader } from '@/components/ui/StackHeader';
import { useToast } from '@/components/ui/useToast';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useOfflineReason } from '@/hooks/device/useOfflineReason';
import type { EditorSource } from '@/hooks/editor/useEditorSource';
import { useLeaveGuard } from '@/hooks/editor/useLeaveGuard';
import { useProjectForm } from '@/hooks/editor/useProjectForm';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';

import { useProjectSubmit } from './useProjectSubmit';

interface PublishedProjectEditorProps {
  source: EditorSource;
}

export function PublishedProjectEditor({ source }: PublishedProjectEditorProps): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useRootNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const offlineReason = useOfflineReason();
  const projectForm = useProjectForm(source);
  const { form, hasUnsavedChanges, isRestored, isSaving, discardChanges } = projectForm;
  const submitProject = useProjectSubmit(projectForm, form.setFocus);
  const leaveGuard = useLeaveGuard(hasUnsavedChanges, source.draftStore);

  function saveText(onSaved: () => void): void {
    submitProject(() => {
      showToast({ message: t('published.saved') });
      onSaved();
    });
  }

  function closeEditor(): void {
    navigation.goBack();
  }

  return (
    <ScreenLayout
      header={<StackHeader backIcon="close" onBack={closeEditor} title={t('titles.published')} />}
      footer={
        <ActionFooter disabledReason={offlineReason}>
          <Button
            label={t('published.save')}
            busy={isSaving}
            disabled={!isOnline}
            onPress={() => saveText(closeEditor)}
          />
        </ActionFooter>
      }
    >
      {isRestored && <RestoredNotice onDiscard={discardChanges} />}
      <ProjectTextFields control={form.control} />
      <Notice icon={Lock} title={t('published.lockedTitle')} message={t('published.lockedMessage')} />
      <LeaveSheet guard={leaveGuard} isOnline={isOnline} onSave={saveText} onDiscard={discardChanges} />
    </ScreenLayout>
  );
}
