import { StyleSheet, View } from 'react-native';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { radius, spacing, tones, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

const defaultIcons = {
  neutral: 'information-circle',
  brand: 'information-circle',
  positive: 'checkmark-circle',
  warning: 'warning',
  negative: 'alert-circle',
} satisfies Record<string, IconName>;

type BannerProps = {
  /** A `negative` banner is announced to screen readers when it appears. */
  tone?: keyof typeof defaultIcons;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  testID?: string;
};

export function Banner({ tone = 'neutral', icon, title, message, action, testID }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isError = tone === 'negative';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]} testID={testID}>
      <Icon name={icon ?? defaultIcons[tone]} size={20} color={foreground} />
      <View style={styles.body}>
        <View accessible accessibilityRole={isError ? 'alert' : undefined} style={styles.texts}>
          {!!title && (
            <Text variant="subhead" weight="semibold">
              {title}
            </Text>
          )}
          {!!message && (
            <Text variant="subhead" color={title ? 'textSecondary' : 'textPrimary'}>
              {message}
            </Text>
          )}
        </View>
        {action && <TextButton {...action} color={tone === 'neutral' ? 'brandText' : foreground} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.group,
  },
  body: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  texts: { alignSelf: 'stretch', gap: 2 },
});
