import { Children, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { GroupItem } from './GroupItem';

/** A card of rows with hairlines between its direct children. A fragment counts as one child. */
export function Group({ children, ...props }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View {...props}>
      {rows.map((row, index) => (
        <GroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}
