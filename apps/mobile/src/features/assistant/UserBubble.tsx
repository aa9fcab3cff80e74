import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles, radius, spacing, Text } from '@/ui';

export function UserBubble({ text }: { text: string }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.bubble}>
      <Text selectable accessibilityLabel={t('assistant.thread.youSaid', { text })}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    paddingVertical: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderBottomRightRadius: 6,
    backgroundColor: colors.fill,
  },
}));
