import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

// Scanners need dark modules on a light ground, in the dark theme too.
const MODULE_COLOR = '#121410';
const BACKGROUND_COLOR = '#FFFFFF';
const QUIET_ZONE_MODULE_COUNT = 3;

interface QrCodeProps {
  value: string;
  size: number;
}

export function QrCode({ value, size }: QrCodeProps) {
  const { data, size: moduleCount } = encode(value, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
      <Rect width={moduleCount} height={moduleCount} rx={2} fill={BACKGROUND_COLOR} />
      <Path d={path} fill={MODULE_COLOR} />
    </Svg>
  );
}
