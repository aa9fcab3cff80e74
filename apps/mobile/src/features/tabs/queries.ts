import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  acceptShare,
  addTabMembers,
  createExpense,
  createTab,
  deleteTabEntry,
  disputeShare,
  flattenPages,
  getSettlementPlanOptions,
  getTabEntryOptions,
  getTabOptions,
  listTabEntriesInfiniteOptions,
  listTabEventsInfiniteOptions,
  listTabsInfiniteOptions,
  PAGINATION,
  previewExpense,
  recordRepayment,
  removeTabMember,
  renameTab,
  requestSettlement,
  restoreTabEntry,
  updateExpense,
  useIdempotentMutation,
  type CreateExpenseRequest,
  type CreateTabRequest,
  type PreviewExpenseRequest,
  type RecordRepaymentRequest,
  type TabEntry,
} from '@/api';

type Values<Request> = Omit<Request, 'idempotencyKey'>;

export function useTabs() {
  return useInfiniteQuery({
    ...listTabsInfiniteOptions(),
    ...PAGINATION,
    select: flattenPages,
  });
}

export function useNetSummary() {
  return useInfiniteQuery({
    ...listTabsInfiniteOptions(),
    ...PAGINATION,
    select: ({ pages }) => pages[0]?.summary,
  });
}

export function useTab(id: string) {
  return useQuery(getTabOptions({ path: { id } }));
}

export function useEntries(id: string) {
  return useInfiniteQuery({
    ...listTabEntriesInfiniteOptions({ path: { id } }),
    ...PAGINATION,
    initialPageParam: { path: { id } },
    select: flattenPages,
  });
}

export function useEntry(id: string, entryId: string) {
  return useQuery(getTabEntryOptions({ path: { id, entryId } }));
}

export function useEvents(
  id: string,
  { entryId, enabled }: { entryId?: string; enabled?: boolean },
) {
  return useInfiniteQuery({
    ...listTabEventsInfiniteOptions({ path: { id }, query: { entryId } }),
    ...PAGINATION,
    initialPageParam: { path: { id } },
    select: flattenPages,
    enabled,
  });
}

export function useSettlementPlan(id: string) {
  return useQuery(getSettlementPlanOptions({ path: { id } }));
}

/** Keeps the previous shares on screen while the next ones load. */
export function useExpensePreview(id: string, body: PreviewExpenseRequest | null) {
  return useQuery({
    queryKey: ['expensePreview', id, body],
    queryFn: async ({ signal }) =>
      body && (await previewExpense({ path: { id }, body, signal })).data,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useCreateTab() {
  return useIdempotentMutation({
    mutationFn: async (values: Values<CreateTabRequest>, idempotencyKey) =>
      (await createTab({ body: { ...values, idempotencyKey } })).data,
  });
}

export function useRenameTab(id: string) {
  return useIdempotentMutation({
    mutationFn: (name: string, idempotencyKey) =>
      renameTab({ path: { id }, body: { name, idempotencyKey } }),
  });
}

export function useAddMembers(id: string) {
  return useIdempotentMutation({
    mutationFn: (contactIds: string[], idempotencyKey) =>
      addTabMembers({ path: { id }, body: { contactIds, idempotencyKey } }),
  });
}

export function useRemoveMember(id: string) {
  return useIdempotentMutation({
    mutationFn: (memberId: string, idempotencyKey) =>
      removeTabMember({ path: { id, memberId }, body: { idempotencyKey } }),
  });
}

/** Creates an expense, or replaces `edited` if nobody has changed it since. */
export function useSaveExpense(id: string, edited?: TabEntry) {
  return useIdempotentMutation({
    mutationFn: (values: Values<CreateExpenseRequest>, idempotencyKey) =>
      edited
        ? updateExpense({
            path: { id, expenseId: edited.id },
            body: { ...values, version: edited.version, idempotencyKey },
          })
        : createExpense({ path: { id }, body: { ...values, idempotencyKey } }),
  });
}

export function useDeleteEntry({ tabId, id }: TabEntry) {
  return useIdempotentMutation({
    mutationFn: (_: void, idempotencyKey) =>
      deleteTabEntry({ path: { id: tabId, entryId: id }, body: { idempotencyKey } }),
  });
}

export function useRestoreEntry({ tabId, id }: TabEntry) {
  return useIdempotentMutation({
    mutationFn: (_: void, idempotencyKey) =>
      restoreTabEntry({ path: { id: tabId, entryId: id }, body: { idempotencyKey } }),
  });
}

export function useDisputeShare({ tabId, id }: TabEntry) {
  return useIdempotentMutation({
    mutationFn: (reason: string, idempotencyKey) =>
      disputeShare({ path: { id: tabId, expenseId: id }, body: { reason, idempotencyKey } }),
  });
}

export function useAcceptShare({ tabId, id }: TabEntry) {
  return useIdempotentMutation({
    mutationFn: (_: void, idempotencyKey) =>
      acceptShare({ path: { id: tabId, expenseId: id }, body: { idempotencyKey } }),
  });
}

export function useRequestSettlement(id: string) {
  return useIdempotentMutation({
    mutationFn: (_: void, idempotencyKey) =>
      requestSettlement({ path: { id }, body: { idempotencyKey } }),
  });
}

export function useRecordRepayment(id: string) {
  return useIdempotentMutation({
    mutationFn: (values: Values<RecordRepaymentRequest>, idempotencyKey) =>
      recordRepayment({ path: { id }, body: { ...values, idempotencyKey } }),
  });
}
