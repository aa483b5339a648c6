import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconText } from './IconText';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite">
      <IconText icon={CircleAlert} tone="danger" text={message} />
    </View>
  );
}
