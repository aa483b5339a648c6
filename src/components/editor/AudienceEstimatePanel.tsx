import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import type { AudienceEstimateState } from '@/hooks/editor/useAudienceEstimate';
import { i18n } from '@/i18n/i18n';
import { spacing } from '@/theme/tokens';
import { formatCount } from '@/utils/formatNumber';

interface AudienceEstimatePanelProps {
  estimate: AudienceEstimateState;
  /** Undefined while the slots field has no valid number. */
  slots: number | undefined;
}

/** The server gives no count below this one, so that it cannot single anybody out. */
const MIN_REPORTED_COUNT = 25;

function describeCount(participantCount: number | null, slots: number | undefined): [string, string] {
  return [
    participantCount === null
      ? i18n.t('editor:audience.few', { total: MIN_REPORTED_COUNT })
      : i18n.t('editor:audience.about', { total: formatCount(participantCount) }),
    slots === undefined
      ? i18n.t('editor:audience.match')
      : i18n.t('editor:audience.matchForSlots', { count: slots, total: formatCount(slots) }),
  ];
}

function describeEstimate({ estimate, slots }: AudienceEstimatePanelProps): [string, string] | undefined {
  if (estimate.status === 'loading') return undefined;
  if (estimate.status === 'ready') return describeCount(estimate.participantCount, slots);
  const key = `editor:audience.states.${estimate.status}` as const;
  return [i18n.t(`${key}.title`), i18n.t(`${key}.message`)];
}

function getWarning({ estimate, slots }: AudienceEstimatePanelProps): string | undefined {
  if (estimate.status !== 'ready' || slots === undefined) return undefined;
  const { participantCount } = estimate;
  if (slots > (participantCount ?? MIN_REPORTED_COUNT - 1)) return i18n.t('editor:audience.belowSlots');
  return participantCount === null ? i18n.t('editor:audience.mayBeBelowSlots') : undefined;
}

export function AudienceEstimatePanel(props: AudienceEstimatePanelProps): ReactElement {
  const { t } = useTranslation('ui');
  const { estimate } = props;
  const lines = describeEstimate(props);
  const warning = getWarning(props);
  const isSufficient = estimate.status === 'ready' && warning === undefined;

  return (
    <>
      <Panel variant="highlight" style={styles.panel}>
        <View aria-live="polite" style={styles.text}>
          {lines ? (
            <>
              <AppText variant="titleLarge">{lines[0]}</AppText>
              <AppText variant="secondary" tone="muted">
                {lines[1]}
              </AppText>
            </>
          ) : (
            <Skeleton>
              <SkeletonBlock width={150} height={26} />
              <SkeletonBlock width="80%" height={12} />
            </Skeleton>
          )}
        </View>
        {estimate.status === 'failed' ? (
          <Button variant="text" label={t('actions.retry')} onPress={estimate.retry} />
        ) : (
          <Icon icon={Users} size={36} tone={isSufficient ? 'success' : 'muted'} />
        )}
      </Panel>
      {warning !== undefined && <Notice tone="warning" message={warning} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg },
  text: { flex: 1, minHeight: 52, justifyContent: 'center' },
});
