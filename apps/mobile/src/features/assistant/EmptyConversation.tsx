import { ScrollView, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Banner, DitoMark, SCREEN_MARGIN, spacing, Text } from '@/ui';

import { MessageChips } from './MessageChips';
import { useSuggestions } from './queries';
import type { Outbox } from './useOutbox';

export function EmptyConversation({ outbox }: { outbox: Outbox }) {
  const { t } = useTranslation();
  const lock = useMoneyLock();
  const suggestions = useSuggestions().data?.suggestions ?? [];

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {lock?.reason === 'unverified' && (
        <Banner icon="lock-closed" title={lock.title} message={lock.message} action={lock.action} />
      )}
      <View style={styles.introduction}>
        <DitoMark />
        <View style={styles.texts}>
          <Text variant="title2" align="center" accessibilityRole="header">
            {t('assistant.introduction.title')}
          </Text>
          <Text variant="subhead" color="textSecondary" align="center">
            {t('assistant.introduction.message')}
          </Text>
        </View>
        <View style={styles.suggestions}>
          <MessageChips options={suggestions} outbox={outbox} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingVertical: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  texts: { gap: spacing.xs },
  suggestions: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm },
});
