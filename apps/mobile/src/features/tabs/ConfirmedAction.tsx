import { useState, type ReactNode } from 'react';

import { getErrorMessage } from '@/api';
import { useMoneyLock } from '@/session';
import { Button, ConfirmSheet, type ButtonProps } from '@/ui';

interface ConfirmedActionProps {
  button: Omit<ButtonProps, 'onPress'>;
  title: string;
  message: string;
  mutation: { isPending: boolean; error: unknown; reset: () => void };
  /** Runs the mutation, and calls `closeSheet` once it has succeeded. */
  onConfirm: (closeSheet: () => void) => void;
  children?: ReactNode;
}

/** A button that asks before it changes a tab for every member. */
export function ConfirmedAction({
  button,
  mutation,
  onConfirm,
  ...sheetProps
}: ConfirmedActionProps) {
  const isLocked = useMoneyLock() !== null;
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = () => setIsVisible(false);

  return (
    <>
      <Button
        {...button}
        disabled={button.disabled || isLocked}
        onPress={() => setIsVisible(true)}
      />
      <ConfirmSheet
        {...sheetProps}
        testID="confirm-sheet"
        visible={isVisible}
        confirmLabel={button.label}
        destructive
        loading={mutation.isPending}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
        onConfirm={() => onConfirm(closeSheet)}
        onClose={closeSheet}
        onClosed={mutation.reset}
      />
    </>
  );
}
