import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  onBack: () => void;
  backIcon?: 'back' | 'close';
  title?: string;
  actions?: ReactNode;
}

export function StackHeader({ onBack, backIcon = 'back', title, actions }: StackHeaderProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={backIcon === 'back' ? ChevronLeft : X}
          label={t(`actions.${backIcon}`)}
          onPress={onBack}
        />
      </View>
      {title !== undefined && (
        <AppText
          variant="itemTitle"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { flex: 1, minWidth: sizes.minimumTouchTarget, flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
  actions: { justifyContent: 'flex-end', gap: spacing.sm },
});
