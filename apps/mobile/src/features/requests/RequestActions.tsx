import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, type MoneyRequest } from '@/api';
import { chooseSourceCurrency, SourceCurrencyRow, useBalances } from '@/features/balances';
import { formatMoney, useTranslation, type CurrencyCode } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Banner, Button, ConfirmSheet, spacing, Text, useToast } from '@/ui';

import { useRequestAction } from './queries';
import { useRequestPaymentReview } from './useRequestPaymentReview';

interface RequestActionsProps {
  request: MoneyRequest;
}

export function IncomingRequestActions({ request }: RequestActionsProps) {
  const { t } = useTranslation();
  const isLocked = useMoneyLock() !== null;
  const reviewPayment = useRequestPaymentReview(request);
  const { data: balances } = useBalances();
  const [chosenSource, setChosenSource] = useState<CurrencyCode | null>(null);
  const sourceCurrency = chosenSource ?? chooseSourceCurrency(balances ?? [], request.currency);

  return (
    <>
      {balances && (
        <SourceCurrencyRow balances={balances} value={sourceCurrency} onChange={setChosenSource} />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('requests.pay', { amount: formatMoney(request.amountMinor, request.currency) })}
          disabled={isLocked}
          onPress={() => reviewPayment(sourceCurrency)}
        />
        <CloseRequestButton request={request} action="decline" />
      </View>
    </>
  );
}

export function OutgoingRequestActions({ request }: RequestActionsProps) {
  const { t } = useTranslation();
  const isLocked = useMoneyLock() !== null;
  const showToast = useToast();
  const reminder = useRequestAction(request.id, 'remind');

  return (
    <View style={styles.buttons}>
      {reminder.isError && <Banner tone="negative" message={getErrorMessage(reminder.error)} />}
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
        onPress={() =>
          reminder.mutate(undefined, {
            onSuccess: () => showToast({ message: t('requests.reminded') }),
          })
        }
      />
      <CloseRequestButton request={request} action="cancel" />
    </View>
  );
}

type CloseRequestButtonProps = RequestActionsProps & { action: 'cancel' | 'decline' };

function CloseRequestButton({ request, action }: CloseRequestButtonProps) {
  const { t } = useTranslation();
  const isLocked = useMoneyLock() !== null;
  const [isAsking, setIsAsking] = useState(false);
  const closing = useRequestAction(request.id, action);

  return (
    <>
      <Button
        variant="destructive"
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

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: 'auto' },
});
