import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useDeviceServices } from '@/hooks/device/useDeviceServices';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { registerPushToken } from '@/services/api/generated/sdk.gen';

import { usePushPermission } from './usePushPermission';

/** Registers the token once a launch. A failure is retried on reconnection and on return to the app. */
export function usePushTokenRegistration(): void {
  const { push } = useDeviceServices();
  const { permission, checkedAt } = usePushPermission();
  const isOnline = useIsOnline();
  const registration = useMutation({
    mutationFn: async () => registerPushToken({ body: { token: await push.getToken() } }),
  });

  const registerIfNeeded = useEffectEvent(() => {
    if (registration.isIdle || registration.isError) registration.mutate();
  });

  useEffect(() => {
    if (permission === 'granted' && isOnline) registerIfNeeded();
  }, [permission, isOnline, checkedAt]);
}
