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
  const [isAsking, setIsAsking] = useState(false);
  const closing = useRequestAction(request.id, action);

  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        label={t(`requests.${action}.action`)}
        disabled={isLocked}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        destructive
        title={t(`requests.${action}.title`)}
        message={t(`requests.${action}.message`, { name: request.counterparty.name })}
        confirmLabel={t(`requests.${action}.confirm`)}
        cancelLabel={t('requests.keep')}
        visible={isAsking}
        loading={closing.isPending}
        error={closing.isError ? getErrorMessage(closing.error) : undefined}
        onConfirm={() => closing.mutate(undefined, { onSuccess: () => setIsAsking(false) })}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
