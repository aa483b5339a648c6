import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useOpenDestination } from '@/hooks/navigation/useOpenDestination';
import { useSignInStore } from '@/stores/useSignInStore';

import { parseDeepLink } from './parseDeepLink';

function storePendingUrl(url: string | null): void {
  if (url && parseDeepLink(url)) useSignInStore.setState({ pendingUrl: url });
}

/** Stores each incoming link. React Navigation's `linking` option would drop it while signed out. */
export function useCaptureDeepLinks(isStoreRestored: boolean): void {
  useEffect(() => {
    if (!isStoreRestored) return undefined;
    void Linking.getInitialURL().then(storePendingUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => storePendingUrl(url));
    return () => subscription.remove();
  }, [isStoreRestored]);
}

export function useOpenPendingDeepLink(): void {
  const pendingUrl = useSignInStore((state) => state.pendingUrl);
  const openDestination = useOpenDestination();

  useEffect(() => {
    if (pendingUrl === null) return;
    useSignInStore.setState({ pendingUrl: null });
    const destination = parseDeepLink(pendingUrl);
    if (destination) openDestination(destination);
  }, [pendingUrl, openDestination]);
}
