import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, radius, spacing } from './theme';

type GroupItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's slice of a Group, for virtualized lists that render rows one at a time. */
export function GroupItem({ isFirst, isLast, children }: GroupItemProps) {
  const styles = useStyles();

  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isFirst && <View style={styles.separator} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: { overflow: 'hidden', backgroundColor: colors.card },
  first: { borderTopLeftRadius: radius.group, borderTopRightRadius: radius.group },
  last: { borderBottomLeftRadius: radius.group, borderBottomRightRadius: radius.group },
  separator: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
}));
