import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { radii, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { getInitials } from './getInitials';

interface IdentityRowProps {
  displayName: string;
  email: string;
  onEdit: () => void;
}

export function IdentityRow({ displayName, email, onEdit }: IdentityRowProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const palette = usePalette();

  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: palette.accentTint }]}>
        <AppText variant="amount" tone="accent" allowFontScaling={false}>
          {getInitials(displayName)}
        </AppText>
      </View>
      <View style={styles.names}>
        <AppText variant="itemTitle" numberOfLines={2}>
          {displayName}
        </AppText>
        <AppText variant="secondary" tone="muted" numberOfLines={1}>
          {email}
        </AppText>
      </View>
      <Button variant="text" label={t('common:actions.edit')} aria-label={t('name.edit')} onPress={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  names: { flex: 1 },
});
