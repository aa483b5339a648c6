import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BubbleIllustration } from '@/components/ui/BubbleIllustration';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Timeline } from '@/components/ui/Timeline';
import type { ApplicationSummary } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { formatCents } from '@/utils/formatNumber';

import { getTimelineSteps } from './applicationTimeline';

interface SubmittedSheetProps {
  /** The sheet is open while this is set. */
  application: ApplicationSummary | undefined;
  hasPayoutAccount: boolean;
  onClose: () => void;
}

export function SubmittedSheet({
  application,
  hasPayoutAccount,
  onClose,
}: SubmittedSheetProps): ReactElement {
  const { t } = useTranslation(['work', 'common']);

  return (
    <Sheet
      hideTitle
      visible={application !== undefined}
      title={t('submitted.title')}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    >
      {application && (
        <>
          <BubbleIllustration icon={Send} tone="success" />
          <View style={styles.titles}>
            <AppText variant="title" role="heading" align="center">
              {t('submitted.title')}
            </AppText>
            <AppText tone="muted" align="center">
              <Trans
                ns="work"
                i18nKey="submitted.reward"
                values={{ amount: formatCents(application.project.rewardCents) }}
                components={{ amount: <AppText variant="bodyStrong" tone="success" /> }}
              />
            </AppText>
          </View>
          <Timeline steps={getTimelineSteps(application, hasPayoutAccount)} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.sm, marginVertical: spacing.sm },
});
