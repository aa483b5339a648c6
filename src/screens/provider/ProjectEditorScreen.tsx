import { useState, type ReactElement } from 'react';

import { EditorSkeleton } from '@/components/editor/EditorSkeleton';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StackHeader } from '@/components/ui/StackHeader';
import { useEditorSource, type EditorSource } from '@/hooks/editor/useEditorSource';
import type { RootScreenProps } from '@/navigation/routes';

import { DraftEditor } from './editor/DraftEditor';
import { PublishedProjectEditor } from './editor/PublishedProjectEditor';

interface LoadedEditorProps {
  source: EditorSource;
  isPaymentStep: boolean;
}

export function ProjectEditorScreen({ navigation, route }: RootScreenProps<'ProjectEditor'>): ReactElement {
  const { data: source, error, isError, refetch } = useEditorSource(route.params?.projectId);
  if (source) return <LoadedEditor source={source} isPaymentStep={route.params?.step === 'payment'} />;

  return (
    <ScreenLayout header={<StackHeader backIcon="close" onBack={() => navigation.goBack()} />}>
      {isError ? <ErrorState error={error} onRetry={() => void refetch()} /> : <EditorSkeleton />}
    </ScreenLayout>
  );
}

function LoadedEditor({ source, isPaymentStep }: LoadedEditorProps): ReactElement {
  // Chosen once: when a payment publishes the draft, it is the draft editor that announces it.
  const [isDraftEditor] = useState(isPaymentStep || !source.project || source.project.state === 'draft');
  return isDraftEditor ? (
    <DraftEditor source={source} isPaymentStep={isPaymentStep} />
  ) : (
    <PublishedProjectEditor source={source} />
  );
}
