import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '@/ui';

/** The dark area that fills the rest of a step and holds the viewfinder or the photo. */
export function PhotoFrame({ children }: { children: ReactNode }) {
  return <View style={useStyles().frame}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 190,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.tabBar,
  },
}));
