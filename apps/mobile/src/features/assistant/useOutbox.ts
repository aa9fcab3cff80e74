import { useState } from 'react';

import { getErrorMessage, useConnectivity } from '@/api';
import { announceMessage } from '@/ui';

import { useCreateMessage } from './queries';

export interface FailedMessage {
  text: string;
  reason: string;
}

export interface Outbox {
  /** The message that awaits its reply. */
  pendingText: string | null;
  failedMessages: FailedMessage[];
  /** False while offline or awaiting a reply, because a reply depends on the previous one. */
  canSend: boolean;
  sendMessage: (text: string) => void;
  discardMessage: (text: string) => void;
}

/** The messages that the server has not stored. Sending a failed one again reuses its key. */
export function useOutbox(): Outbox {
  const isOnline = useConnectivity() === 'online';
  const mutation = useCreateMessage();
  const [failedMessages, setFailedMessages] = useState<FailedMessage[]>([]);

  function discardMessage(text: string) {
    setFailedMessages((messages) => messages.filter((message) => message.text !== text));
  }

  function sendMessage(text: string) {
    discardMessage(text);
    mutation.mutate(text, {
      onSuccess: (reply) => announceMessage(reply.text),
      onError: (error) =>
        setFailedMessages((messages) => [...messages, { text, reason: getErrorMessage(error) }]),
    });
  }

  return {
    pendingText: mutation.isPending ? mutation.variables : null,
    failedMessages,
    canSend: isOnline && !mutation.isPending,
    sendMessage,
    discardMessage,
  };
}
