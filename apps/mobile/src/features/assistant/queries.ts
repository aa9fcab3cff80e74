import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import {
  cancelProposalMutation,
  clearChatMessagesMutation,
  createChatMessage,
  flattenPages,
  listChatMessagesInfiniteOptions,
  listChatMessagesInfiniteQueryKey,
  listChatSuggestionsOptions,
  PAGINATION,
  transcribeRecording,
  UPLOAD_OPTIONS,
  useIdempotentMutation,
  type ChatMessage,
  type ChatMessagePage,
  type Transcript,
} from '@/api';

type History = InfiniteData<ChatMessagePage>;

/** The conversation, newest message first. */
export function useMessages() {
  return useInfiniteQuery({
    ...listChatMessagesInfiniteOptions(),
    ...PAGINATION,
    select: flattenPages,
  });
}

export function useSuggestions() {
  return useQuery(listChatSuggestionsOptions());
}

function expireProposal(message: ChatMessage): ChatMessage {
  if (message.proposal?.state !== 'proposed') return message;
  return { ...message, proposal: { ...message.proposal, state: 'expired' } };
}

function addReply(history: History, text: string, reply: ChatMessage): History {
  const [firstPage, ...olderPages] = history.pages;
  if (!firstPage || flattenPages(history).some(({ id }) => id === reply.id)) return history;
  const userMessage: ChatMessage = { ...reply, id: `${reply.id}-prompt`, role: 'user', text };
  // As on the server, a new Proposal replaces the open one.
  const earlierMessages = reply.proposal
    ? firstPage.results.map(expireProposal)
    : firstPage.results;
  const results = [reply, userMessage, ...earlierMessages];
  return { ...history, pages: [{ ...firstPage, results }, ...olderPages] };
}

/** Shows the reply at once, without waiting for the refetch that follows. */
export function useCreateMessage() {
  const queryClient = useQueryClient();

  return useIdempotentMutation({
    mutationFn: async (text: string, idempotencyKey) =>
      (await createChatMessage({ body: { idempotencyKey, text } })).data,
    onSuccess: (reply, text) =>
      queryClient.setQueryData<History>(
        listChatMessagesInfiniteQueryKey(),
        (history) => history && addReply(history, text, reply),
      ),
  });
}

export function useClearMessages() {
  const queryClient = useQueryClient();

  return useMutation({
    ...clearChatMessagesMutation(),
    onSuccess: () =>
      queryClient.setQueryData<History>(listChatMessagesInfiniteQueryKey(), {
        pages: [{ results: [], next: null }],
        pageParams: [{}],
      }),
  });
}

/** Stays pending until the conversation shows the new state. */
export function useCancelProposal() {
  const queryClient = useQueryClient();

  return useMutation({
    ...cancelProposalMutation(),
    meta: { invalidate: false },
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: listChatMessagesInfiniteQueryKey() }),
  });
}

export async function transcribeAudio(audio: Blob): Promise<Transcript> {
  return (await transcribeRecording({ ...UPLOAD_OPTIONS, body: { audio } })).data;
}
