import { useScrollToTop } from 'expo-router';
import { useEffect, useRef } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import type { ChatMessage, Proposal } from '@/api';
import { formatDayHeading, formatIsoDate, useTranslation } from '@/i18n';
import { Banner, SCREEN_MARGIN, spacing, Text, useTheme } from '@/ui';

import { MessageChips } from './MessageChips';
import { ProposalCard } from './proposal/ProposalCard';
import type { useMessages } from './queries';
import { Reply } from './Reply';
import { UnsentMessages } from './UnsentMessages';
import type { Outbox } from './useOutbox';
import { UserBubble } from './UserBubble';

const INITIAL_ROW_COUNT = 12;
const MOUNTED_SCREEN_COUNT = 7;

type History = ReturnType<typeof useMessages>;

interface ThreadProps {
  history: History;
  outbox: Outbox;
  onConfirm: (proposal: Proposal) => void;
}

/** Inverted, so that the newest message stays in view as rows and the keyboard appear. */
export function Thread({ history, outbox, onConfirm }: ThreadProps) {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const messages = history.data ?? [];
  const isSending = outbox.pendingText !== null;
  useScrollToTop(listRef);

  useEffect(() => {
    if (isSending) listRef.current?.scrollToOffset({ offset: 0 });
  }, [isSending]);

  function renderMessage({ item: message, index }: { item: ChatMessage; index: number }) {
    const olderMessage = messages[index + 1];
    const startsDay = olderMessage
      ? formatIsoDate(olderMessage.createdAt) !== formatIsoDate(message.createdAt)
      : !history.hasNextPage;
    // The options of an earlier question would answer the wrong one.
    const options = index === 0 && !isSending ? message.options : [];

    return (
      <View style={styles.row} testID="chat-message">
        {startsDay && (
          <Text variant="footnote" weight="medium" color="textMuted" align="center">
            {formatDayHeading(message.createdAt)}
          </Text>
        )}
        {message.role === 'user' ? (
          <UserBubble text={message.text} />
        ) : (
          <Reply message={message}>
            {message.proposal && (
              <ProposalCard
                proposal={message.proposal}
                loadedAtMs={history.dataUpdatedAt}
                disabled={isSending}
                onConfirm={onConfirm}
              />
            )}
            {options.length > 0 && (
              <View style={styles.options}>
                <MessageChips options={options} outbox={outbox} />
              </View>
            )}
          </Reply>
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={renderMessage}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={MOUNTED_SCREEN_COUNT}
      onEndReached={() => {
        const canLoad = history.hasNextPage && !history.isFetchNextPageError;
        if (canLoad && !history.isFetchingNextPage) void history.fetchNextPage();
      }}
      ListHeaderComponent={<UnsentMessages outbox={outbox} />}
      ListFooterComponent={<OlderMessagesStatus history={history} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      testID="chat-thread"
    />
  );
}

function OlderMessagesStatus({ history }: { history: History }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (history.isFetchingNextPage) {
    return <ActivityIndicator color={colors.textMuted} accessibilityLabel={t('common.loading')} />;
  }
  if (!history.isFetchNextPageError) return null;
  return (
    <Banner
      tone="warning"
      message={t('assistant.thread.olderFailed')}
      action={{ label: t('common.retry'), onPress: () => history.fetchNextPage() }}
    />
  );
}

const styles = StyleSheet.create({
  // The end of an inverted list is its top, where a short conversation starts.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SCREEN_MARGIN },
  row: { gap: spacing.md, paddingVertical: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
