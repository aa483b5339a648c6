import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import type { FundingTotal } from '@/hooks/editor/useFundingTotal';
import { formatCents } from '@/utils/formatNumber';

interface EditorFooterProps {
  total: FundingTotal;
  action: ButtonProps;
  isOnline: boolean;
}

export function EditorFooter({ total, action, isOnline }: EditorFooterProps): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <ActionFooter direction="row" disabledReason={isOnline ? undefined : t('footer.offline')}>
      <View accessible style={styles.total}>
        <AppText variant="secondary" tone="muted">
          {t('footer.total')}
        </AppText>
        <AppText variant="amount" tone={total.status === 'ready' ? 'default' : 'muted'}>
          {total.status === 'ready' ? formatCents(total.cents) : t(`footer.totals.${total.status}`)}
        </AppText>
      </View>
      <Button {...action} style={styles.action} />
    </ActionFooter>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1 },
  // It gives way to a long total, which must not wrap.
  action: { width: '52%', flexShrink: 1 },
});
