import { useConfirmedAction, type ConfirmedAction } from '@/hooks/api/useConfirmedAction';
import { useSetProviderHidden } from '@/hooks/profile/useSetProviderHidden';

export function useHideProvider(providerId: string, onHidden: () => void): ConfirmedAction {
  const { mutateAsync } = useSetProviderHidden();
  return useConfirmedAction(() => mutateAsync({ providerId, isHidden: true }), onHidden);
}
