import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { CurrencyCode } from '@/i18n';

import { flagArtwork } from './flagArtwork';
import { radius } from './theme';

/** Keeps the white part of a flag distinct from a white card. */
const OUTLINE_COLOR = 'rgba(18, 20, 16, 0.14)';

export function CurrencyFlag({ currency, size = 40 }: { currency: CurrencyCode; size?: number }) {
  return (
    <View aria-hidden style={[styles.flag, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        {flagArtwork[currency]}
        <Circle cx={20} cy={20} r={20} fill="none" stroke={OUTLINE_COLOR} strokeWidth={1.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { overflow: 'hidden', borderRadius: radius.pill },
});
