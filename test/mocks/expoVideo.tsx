import { useState } from 'react';
import { View } from 'react-native';

function createPlayer() {
  const subscriptions = new Set();
  return {
    play: jest.fn(),
    addListener(eventName, listener) {
      const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) };
      subscriptions.add(subscription);
      return subscription;
    },
    emit(eventName, payload) {
      subscriptions.forEach((subscription) => {
        if (subscription.eventName === eventName) subscription.listener(payload);
      });
    },
  };
}

export const useVideoPlayer = jest.fn(function useMockPlayer(_source, setup) {
  const [player] = useState(() => {
    const newPlayer = createPlayer();
    setup?.(newPlayer);
    return newPlayer;
  });
  return player;
});

export function VideoView({ player, ...viewProps }) {
  return <View {...viewProps} />;
}
