import type { PropsWithChildren } from 'react';

import { ErrorBanner, type MoneyRequest } from '@/api';
import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Button, Screen, Text, useToast } from '@/ui';

import { CloseRequestButton } from './CloseRequestButton';
import { useRequestAction } from './queries';

export function OutgoingRequestScreen({
  request,
  children,
}: PropsWithChildren<{ request: MoneyRequest }>) {
  const { t } = useTranslation();
  const isLocked = useMoneyLock() !== null;
  const showToast = useToast();
  const reminder = useRequestAction(request.id, 'remind');

  function sendReminder() {
    reminder.mutate(undefined, { onSuccess: () => showToast({ message: t('requests.reminded') }) });
  }

  return (
    <Screen
      title={t('requests.title')}
      footer={
        <>
          <ErrorBanner error={reminder.error} />
          {!request.canRemind && (
            <Text variant="footnote" color="textSecondary" align="center">
              {t('requests.remindLimit')}
            </Text>
          )}
          <Button
            icon="notifications-outline"
            label={t('requests.remind')}
            disabled={isLocked || !request.canRemind}
            loading={reminder.isPending}
            onPress={sendReminder}
          />
          <CloseRequestButton request={request} action="cancel" />
        </>
      }
    >
      {children}
    </Screen>
  );
}
