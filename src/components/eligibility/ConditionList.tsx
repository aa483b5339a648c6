import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import type { ConditionField, User } from '@/services/api/generated/types.gen';
import { describeConditions, sortByWorstStatus, type DisplayCondition } from './describeConditions';

import { ConditionRow } from './ConditionRow';

interface ConditionListProps {
  conditions: readonly DisplayCondition[];
  /** Adds each condition's status and the viewer's own value, and lists unmet and missing ones first. */
  viewer?: User;
  onAddAttribute?: (field: ConditionField) => void;
}

export function ConditionList({ conditions, ...rowProps }: ConditionListProps): ReactElement {
  const { t } = useTranslation('eligibility');
  const descriptions = describeConditions(conditions);
  const orderedDescriptions = rowProps.viewer ? sortByWorstStatus(descriptions) : descriptions;

  return (
    <ListGroup>
      {conditions.length === 0 && <ListItem icon={Users} title={t('noConditions')} />}
      {orderedDescriptions.map((description, index) => (
        <ConditionRow key={`${description.field}:${index}`} description={description} {...rowProps} />
      ))}
    </ListGroup>
  );
}
