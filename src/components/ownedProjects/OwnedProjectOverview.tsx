import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FundingSummary } from '@/components/editor/FundingSummary';
import { ConditionList } from '@/components/eligibility/ConditionList';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { Panel } from '@/components/ui/Panel';
import { SectionAction } from '@/components/ui/SectionAction';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { OwnedProject } from '@/services/api/generated/types.gen';
import { formatFullDate } from '@/utils/formatDate';
import { formatMinutes } from '@/utils/formatDuration';

import { MoneyStatementPanel } from './MoneyStatementPanel';
import { ProjectStatusNotice } from './ProjectStatusNotice';
import { ProjectTaskList } from './ProjectTaskList';
import { SlotProgress } from './SlotProgress';

interface OwnedProjectOverviewProps {
  project: OwnedProject;
  onPreviewTasks: () => void;
}

export function OwnedProjectOverview({ project, onPreviewTasks }: OwnedProjectOverviewProps): ReactElement {
  const { t } = useTranslation(['provider', 'common']);
  const { conditions, tasks, rejectedCount } = project;

  return (
    <>
      <ProjectStatusNotice project={project} />
      {project.state === 'draft' ? (
        <>
          <SectionLabel label={t('money.quoteTitle')} />
          <FundingSummary quote={project.quote} />
        </>
      ) : (
        <>
          <SectionLabel label={t('progress.title')} />
          <Panel>
            <SlotProgress project={project} />
            {rejectedCount > 0 && (
              <AppText variant="secondary" tone="muted">
                {t('progress.rejected', { count: rejectedCount })}
              </AppText>
            )}
          </Panel>
          <SectionLabel label={t('money.title')} />
          <MoneyStatementPanel statement={project.statement} />
        </>
      )}

      <SectionLabel label={t('details.title')} />
      {project.description !== '' && <AppText>{project.description}</AppText>}
      <ListGroup>
        <ListItem title={t('details.category')} value={t(`common:categories.${project.category}`)} />
        <ListItem title={t('details.estimatedTime')} value={formatMinutes(project.estMinutes)} />
        <ListItem title={t('details.deadline')} value={formatFullDate(project.deadline)} />
        <ListItem
          title={t('details.consent')}
          subtitle={project.consentText ?? undefined}
          subtitleLines={4}
          value={project.consentText === null ? t('details.consentNone') : undefined}
        />
      </ListGroup>

      <SectionLabel label={t('conditions.title')} />
      <ConditionList conditions={conditions} />

      <SectionLabel
        label={t('tasks.title')}
        trailing={tasks.length > 0 && <SectionAction label={t('tasks.preview')} onPress={onPreviewTasks} />}
      />
      <ProjectTaskList tasks={tasks} />
    </>
  );
}
