import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { radius, tones, useTheme, type Tone } from './theme';

const AVATAR_TONES = ['blue', 'violet', 'teal', 'pink', 'warning', 'brand'] as const;

/** The first letters of the first and last words: "AS" for "Alex da Silva". */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

/** Hashes the name, so that a person has the same color on every screen. */
function getAvatarTone(name: string): Tone {
  const hash = [...name].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 997, 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'neutral';
}

type AvatarProps = { name: string; size?: number; tone?: Tone };

export function Avatar({ name, size = 40, tone = getAvatarTone(name) }: AvatarProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const initials = getInitials(name);

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {initials ? (
        <Text
          weight="semibold"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
