import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroupRow } from './ListGroupRow';

interface ListGroupProps {
  children: ReactNode;
}

/** A panel with a divider between its direct children. */
export function ListGroup({ children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupRow>
      ))}
    </View>
  );
}
