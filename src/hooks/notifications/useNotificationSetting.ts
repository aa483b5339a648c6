import { useUpdateProfile } from '@/hooks/profile/useUpdateProfile';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import { getErrorMessage } from '@/services/api/apiErrors';

interface NotificationSetting {
  isEnabled: boolean;
  errorMessage: string | undefined;
  save: (isEnabled: boolean) => void;
}

/** Shows a change at once, and goes back to the stored value if saving fails. */
export function useNotificationSetting(name: 'pushEnabled' | 'submissionEmailEnabled'): NotificationSetting {
  const user = useCurrentUser();
  const { mutate, isPending, variables, error } = useUpdateProfile();
  const pendingValue = isPending ? variables[name] : undefined;

  return {
    isEnabled: pendingValue ?? user[name],
    errorMessage: error ? getErrorMessage(error) : undefined,
    save: (isEnabled) => mutate({ [name]: isEnabled }),
  };
}
