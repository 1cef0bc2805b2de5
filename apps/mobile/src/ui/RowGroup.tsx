import { Children, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RowGroupItem } from './RowGroupItem';

/** A bordered card with a divider between its children. */
export function RowGroup({ children, ...viewProps }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}
