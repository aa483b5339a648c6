import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/theme/tokens';

interface ProjectDescriptionProps {
  description: string;
}

const COLLAPSED_LINE_COUNT = 6;
// Text this long exceeds COLLAPSED_LINE_COUNT on every phone.
const LONG_TEXT_LENGTH = 420;

/** Collapses a long description, so that the conditions stay within reach. */
export function ProjectDescription({ description }: ProjectDescriptionProps): ReactElement {
  const { t } = useTranslation('project');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = description.length > LONG_TEXT_LENGTH;

  return (
    <View>
      <AppText numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {description}
      </AppText>
      {isLong && (
        <Button
          variant="text"
          label={t(isExpanded ? 'readLess' : 'readMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginBottom: -spacing.md },
});
