import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { DeviceServicesContext } from '@/hooks/device/useDeviceServices';
import { createQueryClient } from '@/services/api/queryClient';
import { useSessionStore } from '@/stores/useSessionStore';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { createTestDevice } from '../../../test/createTestDevice';
import { usePushPermission } from './usePushPermission';
import { useRequestPushPermission } from './useRequestPushPermission';

async function renderRequestHook({ pushEnabled }) {
  useSessionStore.setState({ user: new FakeApi().addUser({ pushEnabled }) });
  const device = createTestDevice();
  const queryClient = createQueryClient();
  const { result } = renderHook(() => ({ request: useRequestPushPermission(), ...usePushPermission() }), {
    wrapper: ({ children }) => (
      <DeviceServicesContext value={device}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </DeviceServicesContext>
    ),
  });
  await waitFor(() => expect(result.current.permission).toBe('undetermined'));
  return { push: device.push, requestPushPermission: () => act(async () => result.current.request()) };
}

test('prompts once, even where the system would allow a second prompt', async () => {
  const { push, requestPushPermission } = await renderRequestHook({ pushEnabled: true });
  push.requestPermission.mockResolvedValue('undetermined');

  await requestPushPermission();
  await requestPushPermission();

  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

test('does not prompt a user who turned push off', async () => {
  const { push, requestPushPermission } = await renderRequestHook({ pushEnabled: false });

  await requestPushPermission();

  expect(push.requestPermission).not.toHaveBeenCalled();
});
