import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { TaskResult } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface TextSamplesProps {
  result: TaskResult;
  onOpenAll: () => void;
}

export function TextSamples({ result, onOpenAll }: TextSamplesProps): ReactElement {
  const { t } = useTranslation('results');
  const { accentBorder } = usePalette();

  return (
    <>
      {result.sampleTexts.map((text, index) => (
        <View key={index} style={[styles.sample, { borderLeftColor: accentBorder }]}>
          <AppText variant="note" numberOfLines={3}>
            {text}
          </AppText>
        </View>
      ))}
      <Button
        variant="text"
        label={t('text.openAll', { count: result.answeredCount })}
        trailingIcon={ChevronRight}
        onPress={onOpenAll}
        style={styles.openAll}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sample: { paddingLeft: spacing.md, borderLeftWidth: 2 },
  openAll: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
