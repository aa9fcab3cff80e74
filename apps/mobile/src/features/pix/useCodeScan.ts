import { router } from 'expo-router';
import { useRef } from 'react';

import { toApiError, type ApiError } from '@/api';
import { playHaptic } from '@/ui';

import { getPaymentHref } from './links';
import { useParsePix } from './queries';

interface CodeScan {
  isReading: boolean;
  error: ApiError | null;
  handleCode: (qrPayload: string) => void;
  scanAgain: () => void;
}

/** Sends the first code that the camera sees to the server, and ignores others until `scanAgain`. */
export function useCodeScan(): CodeScan {
  const { mutate, reset, isIdle, error } = useParsePix();
  // The camera reports a code on every frame, which is faster than React updates state.
  const hasCode = useRef(false);

  return {
    isReading: !isIdle && !error,
    error: error && toApiError(error),
    handleCode(qrPayload) {
      if (hasCode.current) return;
      hasCode.current = true;
      void playHaptic('impact');
      mutate(
        { body: { qrPayload } },
        { onSuccess: ({ id }) => router.replace(getPaymentHref(id)) },
      );
    },
    scanAgain() {
      reset();
      hasCode.current = false;
    },
  };
}
