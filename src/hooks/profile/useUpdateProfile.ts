import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { getCurrentUserQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import { updateProfile } from '@/services/api/generated/sdk.gen';
import type { ProfileUpdateInput, User } from '@/services/api/generated/types.gen';
import { storeUser } from '@/stores/useSessionStore';

export function useUpdateProfile(): UseMutationResult<User, Error, ProfileUpdateInput> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (body) => (await updateProfile({ body, throwOnError: true })).data,
    onSuccess: async (user) => {
      // A fetch that started before the update would bring the old profile back.
      await queryClient.cancelQueries({ queryKey: getCurrentUserQueryKey() });
      queryClient.setQueryData(getCurrentUserQueryKey(), user);
      storeUser(user);
    },
    // Eligibility depends on the profile.
    meta: { invalidates: ['searchProjects', 'countProjects', 'getProject'] },
  });
}
