import { createContext } from 'react';

import type { ReviewRequest } from './types';
import type { ActionRun } from './useActionRunner';

export interface ReviewActions {
  open: (ownerId: string, request: ReviewRequest) => void;
  resume: (ownerId: string) => void;
  discard: (ownerId: string) => void;
  /** Closes the owner's review, unless it has been confirmed. */
  abandon: (ownerId: string) => void;
}

export interface ResultActions {
  run: ActionRun | null;
  /** True if the action was a remedy, such as Add funds, for a payment that awaits review. */
  isRemedyFlow: boolean;
  retry: () => Promise<void>;
  /** Goes back and reopens Review with a new key. Absent after a restart. */
  reviewAgain?: () => void;
  leave: () => void;
}

export const ReviewContext = createContext<ReviewActions | null>(null);
export const ResultContext = createContext<ResultActions | null>(null);
