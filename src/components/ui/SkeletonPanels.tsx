import type { ReactElement, ReactNode } from 'react';

import { Panel } from './Panel';

interface SkeletonPanelsProps {
  panelCount: number;
  /** The blocks of one panel. */
  children: ReactNode;
}

/** The shape of a list of panels. */
export function SkeletonPanels({ panelCount, children }: SkeletonPanelsProps): ReactElement[] {
  return Array.from({ length: panelCount }, (_, index) => <Panel key={index}>{children}</Panel>);
}
