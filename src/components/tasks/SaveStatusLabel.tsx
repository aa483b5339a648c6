import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '@/components/ui/IconText';
import type { SaveStatus } from '@/hooks/answers/useSaveStatus';

interface SaveStatusLabelProps {
  status: SaveStatus;
}

const APPEARANCES = {
  saved: { icon: CloudCheck, tone: 'muted' },
  saving: { icon: CloudUpload, tone: 'muted' },
  onPhone: { icon: Smartphone, tone: 'warning' },
  notSaved: { icon: CircleAlert, tone: 'danger' },
} as const;

export function SaveStatusLabel({ status }: SaveStatusLabelProps): ReactElement {
  const { t } = useTranslation('tasks');
  return <IconText {...APPEARANCES[status]} text={t(`saveStatus.${status}`)} />;
}
