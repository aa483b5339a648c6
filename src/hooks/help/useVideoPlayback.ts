import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/device/useIsOnline';
import { REQUEST_TIMEOUT_MS } from '@/services/api/httpClient';

interface VideoPlayback {
  player: VideoPlayer;
  /** True from the first time that the video is ready to play. */
  hasLoaded: boolean;
  hasStarted: boolean;
  hasFailed: boolean;
  startPlayback: () => void;
}

// Long enough for a seek within data that is already buffered.
const OFFLINE_TIMEOUT_MS = 1000;

/** Loads `url` and, with `autoplay`, starts it. To load again after a failure, mount the caller again. */
export function useVideoPlayback(url: string, autoplay: boolean): VideoPlayback {
  const isOnline = useIsOnline();
  const player = useVideoPlayer(url, (newPlayer) => {
    // The video has captions and no sound, and a muted player leaves the user's music playing.
    newPlayer.muted = true;
  });
  const [status, setStatus] = useState<VideoPlayerStatus>('loading');
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasStarted, setHasStarted] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function startPlayback(): void {
    player.play();
    setHasStarted(true);
  }

  useEventListener(player, 'statusChange', (event) => {
    setStatus(event.status);
    if (event.status === 'error') setHasFailed(true);
    if (event.status !== 'readyToPlay' || hasFailed) return;
    if (autoplay && !hasStarted) startPlayback();
    setHasLoaded(true);
  });

  // A player waits without limit for data that never comes, and reports no error.
  const isWaiting = status === 'loading' || !hasLoaded;
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => setHasFailed(true), isOnline ? REQUEST_TIMEOUT_MS : OFFLINE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, isOnline]);

  return { player, hasLoaded, hasStarted, hasFailed, startPlayback };
}
