import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { radius, tones, useTheme, type Tone } from './theme';

const DEFAULT_SIZE = 40;

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'neutral', size = DEFAULT_SIZE }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: (radius.tile * size) / DEFAULT_SIZE,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
