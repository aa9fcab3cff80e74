import { getErrorMessage } from '@/api';
import { useMoneyLock } from '@/session';
import { Banner, Button, type ButtonProps } from '@/ui';

/** A button that changes a tab, below the error of its last attempt. Offline, it is disabled. */
export function SubmitButton({ error, disabled, ...props }: ButtonProps & { error?: unknown }) {
  const isLocked = useMoneyLock() !== null;

  return (
    <>
      {Boolean(error) && <Banner tone="negative" message={getErrorMessage(error)} />}
      <Button {...props} disabled={disabled || isLocked} />
    </>
  );
}
