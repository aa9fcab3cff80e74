import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { OfflineBanner, QueryState } from '@/api';
import { useTranslation } from '@/i18n';
import { Screen, SCREEN_MARGIN, spacing, useBottomInset } from '@/ui';

import { Composer } from './Composer';
import { EmptyConversation } from './EmptyConversation';
import { NewConversationButton } from './NewConversationButton';
import { useProposalReview } from './proposal/useProposalReview';
import { useMessages } from './queries';
import { Thread } from './Thread';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useOutbox } from './useOutbox';

export function AssistantScreen() {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const history = useMessages();
  const outbox = useOutbox();
  const reviewProposal = useProposalReview();
  const hasHistory = Boolean(history.data?.length);
  const hasUnsentMessages = outbox.pendingText !== null || outbox.failedMessages.length > 0;

  function renderConversation() {
    if (hasHistory || hasUnsentMessages) {
      return <Thread history={history} outbox={outbox} onConfirm={reviewProposal} />;
    }
    if (history.data) return <EmptyConversation outbox={outbox} />;
    return (
      <View style={styles.placeholder}>
        <QueryState query={history} skeleton={<ThreadSkeleton />} />
      </View>
    );
  }

  return (
    // The tab bar hides behind the keyboard, so the keyboard takes over its inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <Screen
        title={t('assistant.title')}
        action={<NewConversationButton visible={hasHistory} disabled={!outbox.canSend} />}
        scrollable={false}
        contentStyle={{ paddingBottom: bottomInset }}
      >
        <View style={styles.banner}>
          <OfflineBanner query={history} />
        </View>
        {renderConversation()}
        <Composer canSend={outbox.canSend} onSend={outbox.sendMessage} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { paddingHorizontal: SCREEN_MARGIN },
  placeholder: {
    flex: 1,
    paddingTop: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    overflow: 'hidden',
  },
});
