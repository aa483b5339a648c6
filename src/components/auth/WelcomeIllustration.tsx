import Briefcase from 'lucide-react-native/icons/briefcase';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconText } from '@/components/ui/IconText';
import { IconTile } from '@/components/ui/IconTile';
import { Panel } from '@/components/ui/Panel';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { brandColors } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';

const CANVAS = { width: 390, height: 290 };

/** A project and its payout over the logo's two shapes, scaled to the space that the screen leaves. */
export function WelcomeIllustration(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'welcome.illustration' });
  const [scale, setScale] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={t('label')}
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / CANVAS.width, layout.height / CANVAS.height))
      }
    >
      <View style={styles.violetShape} />
      <View style={styles.mintShape} />
      <View aria-hidden style={[styles.canvas, { transform: [{ scale }] }]}>
        <Panel style={styles.project}>
          <View style={styles.row}>
            <IconTile icon={Briefcase} tone="info" />
            <View style={styles.fill}>
              <AppText allowFontScaling={false} variant="itemTitle">
                {t('title')}
              </AppText>
              <AppText allowFontScaling={false} variant="secondary" tone="muted">
                {t('provider')}
              </AppText>
            </View>
            <View>
              <AppText allowFontScaling={false} variant="amount" tone="success" align="right">
                {t('reward')}
              </AppText>
              <AppText allowFontScaling={false} variant="mono" tone="muted">
                {t('hourlyRate')}
              </AppText>
            </View>
          </View>
          <View style={[styles.row, styles.centered]}>
            <IconText icon={Clock} text={t('minutes')} />
            <StatusBadge icon={CircleCheck} tone="success" label={t('qualifies')} />
          </View>
        </Panel>
        <Panel style={[styles.row, styles.centered, styles.payout]}>
          <IconTile icon={CircleCheck} tone="success" />
          <View style={styles.fill}>
            <AppText allowFontScaling={false} variant="itemTitle">
              {t('approved')}
            </AppText>
            <AppText allowFontScaling={false} variant="secondary" tone="muted">
              {t('sent')}
            </AppText>
          </View>
          <AppText allowFontScaling={false} variant="itemTitle" tone="success">
            {t('payout')}
          </AppText>
        </Panel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 150, alignItems: 'center', justifyContent: 'center' },
  violetShape: {
    position: 'absolute',
    top: '22%',
    left: '-40%',
    width: '100%',
    aspectRatio: 1,
    borderRadius: 999,
    backgroundColor: brandColors.violet,
  },
  mintShape: {
    position: 'absolute',
    top: 0,
    right: '-20%',
    width: '58%',
    height: '70%',
    borderTopLeftRadius: 999,
    borderTopRightRadius: 999,
    borderBottomLeftRadius: 999,
    backgroundColor: brandColors.mint,
  },
  canvas: { position: 'absolute', ...CANVAS, justifyContent: 'center', paddingHorizontal: spacing.xxl },
  project: { transform: [{ rotate: '-3deg' }] },
  payout: { marginLeft: spacing.huge, marginTop: spacing.xs, transform: [{ rotate: '2deg' }] },
  row: { flexDirection: 'row', gap: spacing.md },
  centered: { alignItems: 'center', justifyContent: 'space-between' },
  fill: { flex: 1 },
});
