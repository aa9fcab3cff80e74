import { StyleSheet, View } from 'react-native';

import { Button, type Action, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { spacing, type Tone } from './theme';

type EmptyViewProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action & Pick<ButtonProps, 'icon' | 'variant' | 'loading' | 'disabled'>;
};

export function EmptyView({ icon, tone = 'brand', title, message, action }: EmptyViewProps) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={44} />
      <View style={styles.texts}>
        <Text variant="title2" accessibilityRole="header">
          {title}
        </Text>
        <Text variant="subhead" color="textSecondary">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  texts: { gap: spacing.xs },
});
