import { hashKey } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import type { PreviewExpenseRequest, SplitPreview } from '@/api';

import { useExpensePreview } from '../queries';

const PREVIEW_DELAY_MS = 200;

export interface LivePreview {
  preview: SplitPreview | null;
  /** True while `preview` belongs to earlier input. */
  isOutdated: boolean;
  hasFailed: boolean;
  retry: () => void;
}

function isSameRequest(first: unknown, second: unknown): boolean {
  return hashKey([first]) === hashKey([second]);
}

/** The server's shares for what is being typed. */
export function useLivePreview(tabId: string, request: PreviewExpenseRequest | null): LivePreview {
  const [debouncedRequest] = useDebounce(request, PREVIEW_DELAY_MS, { equalityFn: isSameRequest });
  const query = useExpensePreview(tabId, debouncedRequest);

  return {
    preview: (request && query.data) ?? null,
    isOutdated: query.isPlaceholderData || !isSameRequest(request, debouncedRequest),
    hasFailed: query.isError,
    retry: () => void query.refetch(),
  };
}
