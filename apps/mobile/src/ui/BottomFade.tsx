import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from './theme';

/** Fades content into the canvas as it scrolls behind the floating tab bar. */
export function BottomFade({ height }: { height: number }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.container, { height }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="bottom-fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.canvas} stopOpacity={0} />
            <Stop offset={0.35} stopColor={colors.canvas} stopOpacity={0.85} />
            <Stop offset={0.7} stopColor={colors.canvas} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#bottom-fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
