import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { sizes, spacing } from '@/theme/tokens';

interface DisclosureProps {
  title: string;
  paragraphs: string[];
  isInitiallyExpanded?: boolean;
}

export function Disclosure({
  title,
  paragraphs,
  isInitiallyExpanded = false,
}: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <View>
      <AppPressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} tone="muted" />
      </AppPressable>
      {isExpanded &&
        paragraphs.map((paragraph) => (
          <AppText key={paragraph} tone="muted" style={styles.paragraph}>
            {paragraph}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  paragraph: { marginTop: -spacing.xs, marginBottom: spacing.lg },
});
