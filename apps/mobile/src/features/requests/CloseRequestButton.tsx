import { useState } from 'react';

import { getErrorMessage, type MoneyRequest } from '@/api';
import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Button, ConfirmSheet } from '@/ui';

import { useRequestAction } from './queries';

interface CloseRequestButtonProps {
  request: MoneyRequest;
  action: 'cancel' | 'decline';
}

export function CloseRequestButton({ request, action }: CloseRequestButtonProps) {
  const { t } = useTranslation();
  const isLocked = useMoneyLock() !== null;
  const [isConfirming, setIsConfirming] = useState(false);
  const closing = useRequestAction(request.id, action);

  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        label={t(`requests.${action}.action`)}
        disabled={isLocked}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        title={t(`requests.${action}.title`)}
        message={t(`requests.${action}.message`, { name: request.counterparty.name })}
        confirmLabel={t(`requests.${action}.confirm`)}
        cancelLabel={t('requests.keep')}
        visible={isConfirming}
        loading={closing.isPending}
        error={closing.isError ? getErrorMessage(closing.error) : undefined}
        onConfirm={() => closing.mutate(undefined, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
