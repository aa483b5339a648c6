import { useEffect, useEffectEvent } from 'react';

import { useInvalidateOperations } from '@/hooks/api/useInvalidateOperations';
import { useDeviceServices } from '@/hooks/device/useDeviceServices';
import { useOpenDestination } from '@/hooks/navigation/useOpenDestination';
import { zNotification } from '@/services/api/generated/zod.gen';

import { useOpenNotification } from './useOpenNotification';
import { usePushTokenRegistration } from './usePushTokenRegistration';
import { STATUS_OPERATIONS, useStatusRefresh } from './useStatusRefresh';

const payloadSchema = zNotification.pick({ id: true, type: true, projectId: true, applicationId: true });

/** Connects the signed-in app to push messages. It never asks for permission. */
export function usePushNotifications(): void {
  const { push } = useDeviceServices();
  const openNotification = useOpenNotification();
  const openDestination = useOpenDestination();
  const invalidateOperations = useInvalidateOperations();
  usePushTokenRegistration();
  useStatusRefresh();

  const handleReceived = useEffectEvent(() => {
    void invalidateOperations([...STATUS_OPERATIONS, 'getBadgeCounts']);
  });

  const handleOpened = useEffectEvent((payload: unknown) => {
    const { data: notification } = payloadSchema.safeParse(payload);
    // A newer server can send a type that this version does not know.
    if (notification) openNotification(notification);
    else openDestination({ screen: 'Notifications' });
  });

  useEffect(() => push.subscribeToReceived(() => handleReceived()), [push]);
  useEffect(() => push.subscribeToOpened((payload) => handleOpened(payload)), [push]);
}
