import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeIllustration } from '@/components/auth/WelcomeIllustration';
import { ActionGroup } from '@/components/ui/ActionGroup';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import type { RootScreenProps } from '@/navigation/routes';
import { useSessionStore } from '@/stores/useSessionStore';
import { radii, sizes, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const endReason = useSessionStore((state) => state.endReason);

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.hero, { backgroundColor: palette.accentTint, paddingTop: insets.top }]}>
          <View style={styles.brand}>
            <Logo size={34} />
            <AppText variant="amount">{t('common:appName')}</AppText>
          </View>
          <WelcomeIllustration />
        </View>
        <View style={styles.introduction}>
          <AppText variant="titleLarge" role="heading" style={styles.title}>
            {t('welcome.title')}
          </AppText>
          <AppText tone="muted">{t('welcome.description')}</AppText>
        </View>
      </ScrollView>
      <View style={styles.actions}>
        {endReason !== null && endReason !== 'signedOut' && (
          <Notice tone="info" message={t(`welcome.endReasons.${endReason}`)} />
        )}
        <ActionGroup caption={t('welcome.noPassword')}>
          <Button
            icon={Mail}
            label={t('welcome.continueWithEmail')}
            onPress={() => navigation.navigate('EmailEntry')}
          />
          <Button
            variant="secondary"
            label={t('welcome.seeHowItWorks')}
            onPress={() => navigation.navigate('Help')}
          />
        </ActionGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.lg,
  },
  introduction: { gap: spacing.sm, padding: sizes.screenPadding, paddingBottom: spacing.sm },
  title: { fontSize: 32, lineHeight: 37 },
  actions: { gap: spacing.md, paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.md },
});
