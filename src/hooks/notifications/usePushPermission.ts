import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDeviceServices } from '@/hooks/device/useDeviceServices';
import type { PushPermission } from '@/services/device/deviceServices';
import { usePushPromptStore } from '@/stores/usePushPromptStore';

const QUERY_KEY = ['pushPermission'];

interface PushPermissionState {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  /** Changes each time the permission is read. */
  checkedAt: number;
  /** Shows the system's prompt, if the system still allows it. */
  requestPermission: () => void;
}

/** The phone's permission, read again whenever the app returns from the system's settings. */
export function usePushPermission(): PushPermissionState {
  const { push } = useDeviceServices();
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt } = useQuery({ queryKey: QUERY_KEY, queryFn: () => push.getPermission() });
  const { mutate } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => {
      usePushPromptStore.setState({ hasPrompted: true });
      queryClient.setQueryData(QUERY_KEY, permission);
    },
  });

  return { permission: data, checkedAt: dataUpdatedAt, requestPermission: () => mutate() };
}
