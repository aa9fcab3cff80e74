import { View } from 'react-native';

import { createStyles, radius, spacing, Text } from '@/ui';

/** The ISO code as a tile. Flag emoji depend on the phone's fonts, and some are missing. */
export function CountryCode({ code }: { code: string }) {
  return (
    <View aria-hidden style={useStyles().tile}>
      <Text variant="footnote" weight="semibold" color="textSecondary" align="center">
        {code}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    minWidth: 40,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
}));
