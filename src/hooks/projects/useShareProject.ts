import { useTranslation } from 'react-i18next';

import type { ToastOptions } from '@/components/ui/Toast';
import { useDeviceServices } from '@/hooks/device/useDeviceServices';

/** Returns a function that shares the link at which participants open `project`. */
export function useShareProject(
  project: { title: string; shareUrl: string },
  showToast: (toast: ToastOptions) => void,
): () => void {
  const { t } = useTranslation('provider');
  const { shareLink } = useDeviceServices();

  async function shareProject(): Promise<void> {
    try {
      const result = await shareLink({ title: project.title, url: project.shareUrl });
      if (result === 'copied') showToast({ message: t('actions.linkCopied') });
    } catch {
      showToast({ tone: 'danger', message: t('actions.shareFailed') });
    }
  }

  return () => void shareProject();
}
