import { resolveAction, toApiError } from '@/api';

import type { ActionResult, Outcome } from './types';

export type SendAction = () => Promise<ActionResult>;

export async function sendAction(send: SendAction): Promise<Outcome> {
  try {
    return { ...(await send()), status: 'applied' };
  } catch (error) {
    const { isRefusal, message } = toApiError(error);
    return isRefusal ? { status: 'failed', reason: message } : { status: 'unknown' };
  }
}

/** Asks the server about a key. If it has not applied the key, it cancels the key for good. */
export async function resolveOutcome(idempotencyKey: string, reason: string): Promise<Outcome> {
  try {
    const { data } = await resolveAction({ body: { idempotencyKey } });
    if (data.status === 'applied') return { status: 'applied', transaction: data.transaction };
    return { status: 'failed', reason };
  } catch {
    return { status: 'unknown' };
  }
}

/**
 * Sends an action again after an unknown outcome. A refusal of this attempt, such as a throttle,
 * says nothing about the earlier one, which may be applied or still in flight.
 */
export async function resendAction(idempotencyKey: string, send: SendAction): Promise<Outcome> {
  const outcome = await sendAction(send);
  return outcome.status === 'failed' ? resolveOutcome(idempotencyKey, outcome.reason) : outcome;
}
