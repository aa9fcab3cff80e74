import { View, type ViewProps } from 'react-native';

import { createStyles, radius, spacing } from './theme';

/** A padded surface for free-form content. Rows belong in a Group. */
export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();

  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
