import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { spacing, Text, TextButton, useAnnouncement } from '@/ui';

import { TypingIndicator } from './TypingIndicator';
import type { FailedMessage, Outbox } from './useOutbox';
import { UserBubble } from './UserBubble';

export function UnsentMessages({ outbox }: { outbox: Outbox }) {
  return (
    <>
      {outbox.failedMessages.map((message) => (
        <FailedMessageRow key={message.text} message={message} outbox={outbox} />
      ))}
      {outbox.pendingText !== null && (
        <View style={styles.pending}>
          <UserBubble text={outbox.pendingText} />
          <TypingIndicator />
        </View>
      )}
    </>
  );
}

function FailedMessageRow({ message, outbox }: { message: FailedMessage; outbox: Outbox }) {
  const { t } = useTranslation();
  const failure = t('assistant.thread.notSent', { reason: message.reason });
  useAnnouncement(failure);

  return (
    <View style={styles.failed}>
      <UserBubble text={message.text} />
      <Text variant="footnote" color="negative" align="right" accessibilityRole="alert">
        {failure}
      </Text>
      <View style={styles.actions}>
        <TextButton
          label={t('common.delete')}
          color="textSecondary"
          onPress={() => outbox.discardMessage(message.text)}
        />
        <TextButton
          label={t('common.retry')}
          disabled={!outbox.canSend}
          onPress={() => outbox.sendMessage(message.text)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pending: { gap: spacing.lg, paddingVertical: spacing.sm },
  failed: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.xxl },
});
