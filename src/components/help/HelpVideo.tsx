import { VideoView } from 'expo-video';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useVideoPlayback } from '@/hooks/help/useVideoPlayback';
import { brandColors } from '@/theme/palettes';
import { radii, spacing } from '@/theme/tokens';

import posterImage from '../../../assets/help-poster.jpg';

interface HelpVideoProps {
  url: string;
}

const VIDEO_ASPECT_RATIO = 4 / 5;

export function HelpVideo({ url }: HelpVideoProps): ReactElement {
  const [attempt, setAttempt] = useState(0);
  return <VideoAttempt key={attempt} url={url} onRetry={() => setAttempt(attempt + 1)} />;
}

function VideoAttempt({ url, onRetry }: HelpVideoProps & { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['help', 'common']);
  const prefersReducedMotion = useReducedMotion();
  const { player, hasLoaded, hasStarted, hasFailed, startPlayback } = useVideoPlayback(
    url,
    !prefersReducedMotion,
  );
  useAnnouncement(hasFailed ? t('video.failedTitle') : undefined);

  if (hasFailed) {
    return (
      <Panel variant="highlight" style={styles.failure}>
        <Icon icon={VideoOff} size={32} />
        <View role="alert" aria-live="polite">
          <AppText variant="itemTitle" align="center">
            {t('video.failedTitle')}
          </AppText>
          <AppText variant="secondary" tone="muted" align="center">
            {t('video.failedMessage')}
          </AppText>
        </View>
        <Button compact icon={RotateCw} label={t('common:actions.retry')} onPress={onRetry} />
      </Panel>
    );
  }

  return (
    <View role="figure" aria-label={t('video.title')} style={styles.frame}>
      {/* A surface view, Android's default, ignores the rounded corners and the poster above it. */}
      <VideoView
        playsInline
        player={player}
        surfaceType="textureView"
        contentFit="contain"
        fullscreenOptions={{ enable: true }}
        style={styles.fill}
      />
      {!hasStarted && (
        <View style={StyleSheet.absoluteFill}>
          <Image aria-hidden source={posterImage} style={styles.fill} />
          <Button
            compact
            icon={Play}
            label={t('video.play')}
            busy={!hasLoaded}
            onPress={startPlayback}
            style={styles.playButton}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: VIDEO_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.highlightPanel,
    backgroundColor: brandColors.black,
  },
  fill: { width: '100%', height: '100%' },
  playButton: { position: 'absolute', alignSelf: 'center', bottom: spacing.lg },
  failure: { alignItems: 'center', paddingVertical: spacing.xxl },
});
