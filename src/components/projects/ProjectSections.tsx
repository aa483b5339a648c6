import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConditionList } from '@/components/eligibility/ConditionList';
import { describeFields, getConditionFields } from '@/components/eligibility/describeConditions';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { i18n } from '@/i18n/i18n';
import type { ConditionField, ProjectDetail, ProviderRecord, User } from '@/services/api/generated/types.gen';
import { formatDayInline, formatTime, getLastOpenTime } from '@/utils/formatDate';
import { formatDuration } from '@/utils/formatDuration';
import { formatPercent } from '@/utils/formatNumber';
import { getViewerStatus } from '@/utils/getViewerStatus';

import { CategoryTile } from './CategoryTile';
import { ProjectDescription } from './ProjectDescription';
import { getViewerBadge } from './viewerBadge';

interface ProjectSectionsProps {
  project: ProjectDetail;
  viewer: User;
  onAddAttribute: (field: ConditionField) => void;
}

const SECONDS_PER_HOUR = 3600;

function describeProviderRecord(record: ProviderRecord | null): string {
  if (!record) return i18n.t('project:provider.new');
  return i18n.t('project:provider.record', {
    percent: formatPercent(record.approvalPercent / 100),
    duration: formatDuration(Math.max(1, record.typicalReviewHours) * SECONDS_PER_HOUR),
  });
}

/** The part of Project Detail that a list row does not hold. */
export function ProjectSections({ project, viewer, onAddAttribute }: ProjectSectionsProps): ReactElement {
  const { t } = useTranslation('project');
  const badge = getViewerBadge(project);
  const viewerStatus = getViewerStatus(project);
  const isOpen = viewerStatus === 'open';
  const sharedFields = getConditionFields(project.conditions);
  const lastOpenTime = getLastOpenTime(project.closesAt);

  return (
    <>
      {project.description !== '' && <ProjectDescription description={project.description} />}
      <SectionLabel
        label={t('conditionsTitle')}
        trailing={viewerStatus !== 'full' && viewerStatus !== 'closed' && <StatusBadge {...badge} />}
      />
      <ConditionList
        conditions={project.conditions}
        viewer={project.isOwn ? undefined : viewer}
        onAddAttribute={isOpen ? onAddAttribute : undefined}
      />
      <ListGroup>
        <ListItem
          leading={<CategoryTile category={project.category} />}
          title={project.providerName}
          subtitle={describeProviderRecord(project.providerRecord)}
        />
      </ListGroup>
      <SectionLabel label={t('aboutTitle')} />
      <ListGroup>
        <ListItem
          icon={ShieldCheck}
          title={t('privacy.title')}
          subtitle={
            sharedFields.length === 0
              ? t('privacy.answersOnly')
              : t('privacy.withAttributes', { attributes: describeFields(sharedFields) })
          }
        />
        {(isOpen || viewerStatus === 'inProgress') && (
          <ListItem
            icon={CalendarClock}
            title={t('closing.title', { day: formatDayInline(lastOpenTime), time: formatTime(lastOpenTime) })}
            subtitle={t('closing.subtitle')}
          />
        )}
        {project.consentText !== null && (
          <ListItem
            icon={FileText}
            title={t('consent.title')}
            subtitle={isOpen ? t('consent.rowSubtitle') : project.consentText}
          />
        )}
      </ListGroup>
    </>
  );
}
