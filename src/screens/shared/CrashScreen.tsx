import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

interface CrashScreenProps {
  onRestart: () => void;
}

export function CrashScreen({ onRestart }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScreenLayout>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: onRestart }}
      />
    </ScreenLayout>
  );
}
