import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { AudienceEstimateState } from '@/hooks/editor/useAudienceEstimate';
import { createCondition, suggestConditionField } from '@/utils/editor/conditionForm';
import { editorLimits } from '@/utils/editor/editorLimits';
import { parseInteger } from '@/utils/editor/fieldSchemas';
import type { ProjectFormControl } from '@/utils/editor/projectForm';

import { AudienceEstimatePanel } from './AudienceEstimatePanel';
import { ConditionPanel } from './ConditionPanel';

interface AudienceSectionProps {
  control: ProjectFormControl;
  estimate: AudienceEstimateState;
}

export function AudienceSection({ control, estimate }: AudienceSectionProps): ReactElement {
  const { t } = useTranslation('editor');
  const { fields: conditions, append, update, remove } = useFieldArray({ control, name: 'conditions' });
  const slots = parseInteger(useWatch({ control, name: 'slots' }), editorLimits.slots);
  const refusal = estimate.status === 'impossible' ? estimate.refusal : undefined;

  return (
    <>
      <AudienceEstimatePanel estimate={estimate} slots={slots} />
      <SectionLabel label={t(conditions.length > 0 ? 'audience.heading' : 'audience.emptyHeading')} />
      {conditions.length === 0 && (
        <ListGroup>
          <ListItem
            icon={Globe}
            title={t('audience.emptyTitle')}
            subtitle={t('audience.emptyMessage')}
            subtitleLines={4}
          />
        </ListGroup>
      )}
      {conditions.map(({ id, field }, index) => (
        <ConditionPanel
          key={id}
          control={control}
          index={index}
          field={field}
          refusalMessage={refusal?.field === `conditions.${index}.value` ? refusal.message : undefined}
          onChangeField={(nextField) => update(index, createCondition(nextField))}
          onRemove={() => remove(index)}
        />
      ))}
      {conditions.length < editorLimits.conditionCount.max ? (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('audience.add')}
          onPress={() => append(createCondition(suggestConditionField(conditions)))}
        />
      ) : (
        <Notice message={t('audience.limitReached', editorLimits.conditionCount)} />
      )}
    </>
  );
}
