import UserPen from 'lucide-react-native/icons/user-pen';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConditionList } from '@/components/eligibility/ConditionList';
import { describeFields, getMissingFields } from '@/components/eligibility/describeConditions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import type { ConditionField, EvaluatedCondition, User } from '@/services/api/generated/types.gen';

interface RefusalSheetProps {
  /** Every condition of the project, or undefined while the sheet is closed. */
  conditions: EvaluatedCondition[] | undefined;
  viewer: User;
  onCompleteProfile: (missingFields: ConditionField[]) => void;
  onShowEligibleProjects: () => void;
  onClose: () => void;
}

export function RefusalSheet({
  conditions,
  viewer,
  onCompleteProfile,
  onShowEligibleProjects,
  onClose,
}: RefusalSheetProps): ReactElement {
  const { t } = useTranslation('project');
  const missingFields = getMissingFields(conditions ?? []);
  const hasUnmetCondition = conditions?.some((condition) => condition.status === 'unmet') ?? false;

  return (
    <Sheet
      visible={conditions !== undefined}
      onClose={onClose}
      title={t('refusal.title')}
      leading={
        hasUnmetCondition ? (
          <IconTile icon={UserX} tone="danger" />
        ) : (
          <IconTile icon={UserPen} tone="warning" />
        )
      }
      footer={
        <>
          {hasUnmetCondition && <Button label={t('refusal.seeEligible')} onPress={onShowEligibleProjects} />}
          {missingFields.length > 0 && (
            <Button
              variant={hasUnmetCondition ? 'secondary' : 'primary'}
              label={t('refusal.completeProfile')}
              onPress={() => onCompleteProfile(missingFields)}
            />
          )}
        </>
      }
    >
      <AppText tone="muted">
        {hasUnmetCondition
          ? t('refusal.unmetMessage')
          : t('refusal.missingMessage', { attributes: describeFields(missingFields) })}
      </AppText>
      <ConditionList conditions={conditions ?? []} viewer={viewer} />
    </Sheet>
  );
}
