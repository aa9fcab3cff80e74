import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorName } from '@/ui';

const WIDTH_RATIO = 0.7;
const CENTER_HEIGHT_RATIO = 0.44;
const CORNER_RADIUS = 28;
const CORNER_ARM_LENGTH = 26;

/** Dims the camera outside a rounded square, and marks the square's corners. */
export function Viewfinder({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width, height) * WIDTH_RATIO;
  const left = (width - size) / 2;
  const top = height * CENTER_HEIGHT_RATIO - size / 2;
  const [right, bottom] = [left + size, top + size];

  // Clockwise from the top left. Each corner runs from one edge, round the arc, to the next edge.
  const arc = `A${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1`;
  const [inset, reach] = [CORNER_RADIUS, CORNER_RADIUS + CORNER_ARM_LENGTH];
  const corners = [
    `${left} ${top + reach} V${top + inset} ${arc} ${left + inset} ${top} H${left + reach}`,
    `${right - reach} ${top} H${right - inset} ${arc} ${right} ${top + inset} V${top + reach}`,
    `${right} ${bottom - reach} V${bottom - inset} ${arc} ${right - inset} ${bottom} H${right - reach}`,
    `${left + reach} ${bottom} H${left + inset} ${arc} ${left} ${bottom - inset} V${bottom - reach}`,
  ];

  // Android can report a window shorter than the screen, so the scrim extends past it.
  const scrim = `M0 0 H${width} V${height * 2} H0 Z`;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path d={`${scrim} M${corners.join(' L')} Z`} fill={colors.scrim} fillRule="evenodd" />
        <Path
          d={`M${corners.join(' M')}`}
          fill="none"
          stroke={colors[color]}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
