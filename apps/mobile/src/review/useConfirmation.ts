import { useRef, useState } from 'react';

import { useTranslation } from '@/i18n';
import { useServices } from '@/services';
import { playHaptic } from '@/ui';

interface ConfirmationOptions {
  promptMessage: string;
  /** When the quote expires, on the device's clock. Null if there is no quote. */
  deadlineMs: number | null;
  onConfirmed: () => void;
}

interface Confirmation {
  confirm: () => Promise<void>;
  /** True from the tap on. After a passed device check it stays true: a review confirms once. */
  isConfirming: boolean;
  deviceCheckError: string | null;
}

/** Runs the device check and calls `onConfirmed`, at most once, if it passes in time. */
export function useConfirmation({
  promptMessage,
  deadlineMs,
  onConfirmed,
}: ConfirmationOptions): Confirmation {
  const { t } = useTranslation();
  const { deviceAuthenticator } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deviceCheckError, setDeviceCheckError] = useState<string | null>(null);
  // Both taps of a double tap can arrive before the render that disables the button.
  const isLocked = useRef(false);

  async function confirm() {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsConfirming(true);
    setDeviceCheckError(null);

    const result = await deviceAuthenticator.authenticate(promptMessage);
    const hasExpired = deadlineMs !== null && Date.now() >= deadlineMs;
    if (result === 'passed' && !hasExpired) {
      void playHaptic('impact');
      onConfirmed();
      return;
    }

    if (result !== 'passed' && result !== 'cancelled') {
      setDeviceCheckError(t(`review.deviceCheck.${result}`));
    }
    setIsConfirming(false);
    isLocked.current = false;
  }

  return { confirm, isConfirming, deviceCheckError };
}
