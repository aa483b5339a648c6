import type { ReactElement } from 'react';

import { OwnedProjectSkeleton } from '@/components/ownedProjects/OwnedProjectSkeleton';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StackHeader } from '@/components/ui/StackHeader';
import { useRefetchOnScreenFocus } from '@/hooks/api/useRefetchOnScreenFocus';
import { useOwnedProject } from '@/hooks/ownedProjects/useOwnedProject';
import type { RootScreenProps } from '@/navigation/routes';

import { OwnedProjectContent } from './ownedProject/OwnedProjectContent';

export function OwnedProjectScreen({ route, navigation }: RootScreenProps<'OwnedProject'>): ReactElement {
  const { projectId } = route.params;
  const query = useOwnedProject(projectId);
  useRefetchOnScreenFocus(query.refetch);

  if (query.data) return <OwnedProjectContent key={projectId} project={query.data} query={query} />;
  return (
    <ScreenLayout header={<StackHeader onBack={() => navigation.goBack()} />}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <OwnedProjectSkeleton />
      )}
    </ScreenLayout>
  );
}
