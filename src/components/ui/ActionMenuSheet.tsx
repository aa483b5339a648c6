import { useRef, type ReactElement } from 'react';

import type { IconComponent } from './Icon';
import { ListGroup } from './ListGroup';
import { ListItem } from './ListItem';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconComponent;
  onPress: () => void;
  destructive?: boolean;
  /** Disables the action and says why. */
  disabledReason?: string;
}

interface ActionMenuSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
}

/**
 * Choosing an action calls `onClose`, and its `onPress` once the menu has left: iOS would dismiss
 * a share sheet together with the modal that presented it.
 */
export function ActionMenuSheet({ actions, ...sheetProps }: ActionMenuSheetProps): ReactElement {
  const chosenAction = useRef<() => void>(undefined);

  function runChosenAction(): void {
    chosenAction.current?.();
    chosenAction.current = undefined;
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenAction}>
      <ListGroup>
        {actions.map(({ label, description, icon, onPress, destructive, disabledReason }) => (
          <ListItem
            key={label}
            title={label}
            titleTone={destructive ? 'danger' : 'default'}
            subtitle={disabledReason ?? description}
            icon={icon}
            iconTone={destructive && disabledReason === undefined ? 'danger' : 'muted'}
            showChevron={false}
            disabled={disabledReason !== undefined}
            onPress={() => {
              chosenAction.current = onPress;
              sheetProps.onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
