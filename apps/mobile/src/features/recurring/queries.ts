import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  deleteSchedule,
  dismissScheduleFailure,
  flattenPages,
  getScheduleOptions,
  listScheduleRunsInfiniteOptions,
  listSchedulesOptions,
  PAGINATION,
  pauseSchedule,
  resumeSchedule,
  useIdempotentMutation,
} from '@/api';

const ACTIONS = { pause: pauseSchedule, resume: resumeSchedule, dismiss: dismissScheduleFailure };

export type RunsQuery = ReturnType<typeof useScheduleRuns>;

export function useSchedules() {
  return useQuery({ ...listSchedulesOptions(), select: ({ results }) => results });
}

export function useSchedule(id: string, { enabled }: { enabled: boolean }) {
  return useQuery({ ...getScheduleOptions({ path: { id } }), enabled });
}

export function useScheduleRuns(id: string, { enabled }: { enabled: boolean }) {
  return useInfiniteQuery({
    ...listScheduleRunsInfiniteOptions({ path: { id } }),
    ...PAGINATION,
    initialPageParam: { path: { id } },
    select: flattenPages,
    enabled,
  });
}

export function useScheduleAction(id: string) {
  return useIdempotentMutation({
    mutationFn: async (action: keyof typeof ACTIONS, idempotencyKey) =>
      (await ACTIONS[action]({ path: { id }, body: { idempotencyKey } })).data,
  });
}

export function useDeleteSchedule(id: string) {
  return useMutation({ mutationFn: () => deleteSchedule({ path: { id } }) });
}
