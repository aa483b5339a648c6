import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { Notice } from '@/components/ui/Notice';
import { SectionAction } from '@/components/ui/SectionAction';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import type { ReviewProject } from '@/services/api/generated/types.gen';
import { calculateBatchTotal } from '@/utils/approvalBatch';
import { formatCents } from '@/utils/formatNumber';

interface QueueHeaderProps {
  /** The projects whose submissions are listed. */
  projects: readonly ReviewProject[];
  dueSoonCount: number;
  onApproveAll: (project: ReviewProject) => void;
}

export function QueueHeader({ projects, dueSoonCount, onApproveAll }: QueueHeaderProps): ReactElement {
  const { t } = useTranslation('review');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const onlyProject = projects.length === 1 ? projects[0] : undefined;

  return (
    <>
      {dueSoonCount > 0 && (
        <Notice tone="warning" icon={Hourglass} message={t('queue.dueSoon', { count: dueSoonCount })} />
      )}
      <SectionLabel
        label={t('queue.order')}
        trailing={
          <SectionAction
            label={t('approveAll.action')}
            onPress={() => (onlyProject ? onApproveAll(onlyProject) : setIsPickerOpen(true))}
          />
        }
      />
      <Sheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('approveAll.pickerTitle')}
      >
        <ListGroup>
          {projects.map((project) => (
            <ListItem
              key={project.id}
              title={project.title}
              titleLines={2}
              subtitle={t('queue.waiting', { count: project.submittedCount })}
              value={formatCents(calculateBatchTotal({ type: 'project', project }).rewardsCents)}
              onPress={() => {
                setIsPickerOpen(false);
                onApproveAll(project);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
