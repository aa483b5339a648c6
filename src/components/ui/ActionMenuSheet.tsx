import type { ReactElement } from 'react';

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

/** Choosing an action calls `onClose`, then the action's `onPress`. */
export function ActionMenuSheet({ actions, ...sheetProps }: ActionMenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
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
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
