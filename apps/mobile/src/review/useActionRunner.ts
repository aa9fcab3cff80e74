import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useConnectivity } from '@/api';
import { i18n } from '@/i18n';
import { useCurrentUser } from '@/session';

import { resendAction, resolveOutcome, sendAction, type SendAction } from './outcomes';
import { deletePendingAction, readPendingAction, writePendingAction } from './pendingActionStore';
import type { Outcome, PendingAction } from './types';

const RESOLVE_INTERVAL_MS = 3_000;

export interface ActionRun {
  action: PendingAction;
  outcome: Outcome;
  /** Present while Retry is offered. Without it, an unknown outcome is resolved, never resent. */
  send?: SendAction;
}

export interface ActionRunner {
  /** The latest action. Undefined until the stored one has been read, null if there is none. */
  run: ActionRun | null | undefined;
  start: (action: PendingAction, send: SendAction) => Promise<void>;
  retry: () => Promise<void>;
  /** Withdraws Retry, which hands an unknown outcome to the server to resolve. */
  stopRetrying: () => void;
}

/** Runs one money action at a time, and tracks it until the server has answered about its key. */
export function useActionRunner(): ActionRunner {
  const { id: userId } = useCurrentUser();
  const queryClient = useQueryClient();
  const isOnline = useConnectivity() === 'online';
  const [run, setRun] = useState<ActionRun | null>();

  const recordOutcome = useCallback(
    async (action: PendingAction, outcome: Outcome, send?: SendAction) => {
      if (outcome.status === 'unknown') return setRun({ action, outcome, send });
      // If the delete fails, the next launch resolves the key again and gets the same answer.
      await deletePendingAction(userId).catch(() => undefined);
      setRun({ action, outcome });
      void queryClient.invalidateQueries();
    },
    [queryClient, userId],
  );

  useEffect(() => {
    readPendingAction(userId).then(
      (action) => setRun(action && { action, outcome: { status: 'unknown' } }),
      () => setRun(null),
    );
  }, [userId]);

  const unresolvedAction = run?.outcome.status === 'unknown' && !run.send ? run.action : null;
  useEffect(() => {
    if (!unresolvedAction || !isOnline) return;
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function resolve(action: PendingAction) {
      const outcome = await resolveOutcome(action.idempotencyKey, i18n.t('review.result.notSent'));
      if (isStopped) return;
      if (outcome.status !== 'unknown') await recordOutcome(action, outcome);
      else timer = setTimeout(() => resolve(action), RESOLVE_INTERVAL_MS);
    }
    void resolve(unresolvedAction);

    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [isOnline, recordOutcome, unresolvedAction]);

  return {
    run,
    async start(action, send) {
      try {
        await writePendingAction(userId, action);
      } catch {
        setRun({ action, outcome: { status: 'failed', reason: i18n.t('review.result.notSaved') } });
        return;
      }
      await recordOutcome(action, await sendAction(send), send);
    },
    async retry() {
      if (!run?.send) return;
      const { action, send } = run;
      await recordOutcome(action, await resendAction(action.idempotencyKey, send), send);
    },
    stopRetrying: () => setRun((current) => current && { ...current, send: undefined }),
  };
}
