import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/theme/tokens';

interface SetupHeaderProps {
  step: number;
  stepCount: number;
  backLabel: string;
  onBack: () => void;
}

export function SetupHeader({ step, stepCount, backLabel, onBack }: SetupHeaderProps): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={backLabel} onPress={onBack} />
      <View style={styles.progress}>
        <ProgressBar label={t('roleSetup.step', { step, stepCount })} value={step} max={stepCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1 },
});
