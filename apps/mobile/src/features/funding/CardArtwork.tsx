import Svg, { Circle, Rect } from 'react-native-svg';

import type { Card } from '@/api';
import { useTheme, type ColorName } from '@/ui';

const COLORS_BY_BRAND: Record<Card['brand'], ColorName> = {
  visa: 'blue',
  mastercard: 'warning',
  amex: 'teal',
  other: 'textMuted',
};

/** A small payment card, coloured by its brand. */
export function CardArtwork({ brand }: { brand: Card['brand'] }) {
  const { colors } = useTheme();

  return (
    <Svg width={40} height={28} aria-hidden>
      <Rect width={40} height={28} rx={6} fill={colors[COLORS_BY_BRAND[brand]]} />
      <Rect x={6} y={7} width={9} height={7} rx={2} fill={colors.card} opacity={0.9} />
      {[7.5, 12.5, 17.5, 22.5].map((x) => (
        <Circle key={x} cx={x} cy={21} r={1.5} fill={colors.card} opacity={0.7} />
      ))}
    </Svg>
  );
}
