import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ATTRIBUTE_BY_CONDITION_FIELD, ATTRIBUTE_ICONS } from '@/components/attributes/profileAttributes';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import type { ConditionField, User } from '@/services/api/generated/types.gen';

import { describeViewerValue, type ConditionDescription } from './describeConditions';

interface ConditionRowProps {
  description: ConditionDescription;
  viewer?: User;
  onAddAttribute?: (field: ConditionField) => void;
}

const STATUS_ICONS = {
  met: { icon: CircleCheck, tone: 'success' },
  unmet: { icon: CircleX, tone: 'danger' },
  missing: { icon: CircleQuestionMark, tone: 'warning' },
} as const;

export function ConditionRow({
  description: { field, text, shortText, status },
  viewer,
  onAddAttribute,
}: ConditionRowProps): ReactElement {
  const { t } = useTranslation('eligibility');
  const [isExpanded, setIsExpanded] = useState(false);
  const title = isExpanded ? text : shortText;
  const showAllButton = title !== text && (
    <Button variant="text" label={t('showAll')} onPress={() => setIsExpanded(true)} />
  );

  if (!viewer || !status) {
    return (
      <ListItem
        icon={ATTRIBUTE_ICONS[ATTRIBUTE_BY_CONDITION_FIELD[field]]}
        title={title}
        trailing={showAllButton}
      />
    );
  }

  const value = describeViewerValue(field, viewer);
  const subtitleKey = status === 'unmet' && field === 'age' ? 'unmetAge' : status;
  const addButton = status === 'missing' && onAddAttribute && (
    <Button
      variant="text"
      label={t('viewer.add')}
      aria-label={t('viewer.addLabel', { attribute: t(`attributes.${field}`) })}
      onPress={() => onAddAttribute(field)}
    />
  );

  return (
    <ListItem
      leading={
        <View accessible role="img" aria-label={t(`statuses.${status}`)}>
          <Icon size={24} {...STATUS_ICONS[status]} />
        </View>
      }
      title={title}
      subtitle={value === undefined ? t('viewer.missing') : t(`viewer.${subtitleKey}`, { value })}
      trailing={showAllButton || addButton}
    />
  );
}
