import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { Tone } from '@/theme/tones';

import type { IconComponent } from './Icon';
import { ListGroup } from './ListGroup';
import { ListItem } from './ListItem';

export interface TimelineStep {
  title: string;
  subtitle?: string;
  status: 'done' | 'current' | 'upcoming' | 'failed' | 'stopped';
}

interface TimelineProps {
  steps: readonly TimelineStep[];
}

const statusIcons: Record<TimelineStep['status'], { icon: IconComponent; iconTone: Tone }> = {
  done: { icon: CircleCheck, iconTone: 'success' },
  current: { icon: Clock, iconTone: 'warning' },
  upcoming: { icon: CircleDashed, iconTone: 'muted' },
  failed: { icon: CircleX, iconTone: 'danger' },
  stopped: { icon: CircleMinus, iconTone: 'muted' },
};

export function Timeline({ steps }: TimelineProps): ReactElement {
  return (
    <ListGroup>
      {steps.map(({ title, subtitle, status }) => (
        <ListItem key={title} title={title} subtitle={subtitle} {...statusIcons[status]} />
      ))}
    </ListGroup>
  );
}
