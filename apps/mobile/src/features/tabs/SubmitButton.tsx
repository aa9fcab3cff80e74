import { ErrorBanner } from '@/api';
import { useMoneyLock } from '@/session';
import { Button, type ButtonProps } from '@/ui';

/** A button that changes a tab, below the error of its last attempt. Offline, it is disabled. */
export function SubmitButton({ error, disabled, ...props }: ButtonProps & { error?: unknown }) {
  const isLocked = useMoneyLock() !== null;

  return (
    <>
      <ErrorBanner error={error} />
      <Button {...props} disabled={disabled || isLocked} />
    </>
  );
}
