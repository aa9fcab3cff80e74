import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { createStyles, lightColors, radius, spacing } from '@/ui';

// The lime surface is light in both themes, so what lies on it keeps the light colours.
const { card, fill, onBrand, brand, brandControl, brandSubtle } = lightColors;

/** An identity card with a check mark. It takes the height that the screen has left over. */
export function IdentityIllustration() {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.surface}>
      <View style={styles.artwork}>
        <Svg width="100%" height="100%" viewBox="0 0 260 180">
          <G transform="rotate(7 130 90)">
            <Rect x={34} y={24} width={196} height={124} rx={16} fill={brandControl} />
          </G>
          <G transform="rotate(-5 130 90)">
            <Rect x={24} y={26} width={196} height={124} rx={16} fill={card} />
            <Rect x={40} y={48} width={64} height={80} rx={10} fill={brandSubtle} />
            <Circle cx={72} cy={79} r={14} fill={onBrand} />
            <Path d="M48 128v-6a24 24 0 0 1 48 0v6z" fill={onBrand} />
            <Rect x={118} y={54} width={80} height={10} rx={5} fill={onBrand} />
            <Rect x={118} y={76} width={62} height={8} rx={4} fill={fill} />
            <Rect x={118} y={94} width={72} height={8} rx={4} fill={fill} />
          </G>
          <Circle cx={214} cy={138} r={28} fill={onBrand} stroke={brand} strokeWidth={5} />
          <Path
            d="M203 138l8 8 15-16"
            fill="none"
            stroke={brand}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: {
    flexGrow: 1,
    minHeight: 112,
    maxHeight: 260,
    borderRadius: radius.sheet,
    backgroundColor: colors.brand,
  },
  artwork: { position: 'absolute', inset: spacing.lg },
}));
