import type { PropsWithChildren } from 'react';

import type { MoneyRequest } from '@/api';
import { SourceCurrencyRow, useBalances, useSourceCurrency } from '@/features/balances';
import { formatMoney, useTranslation } from '@/i18n';
import { ReviewButton } from '@/review';
import { Screen } from '@/ui';

import { CloseRequestButton } from './CloseRequestButton';
import { useRequestPaymentReview } from './useRequestPaymentReview';

export function IncomingRequestScreen({
  request,
  children,
}: PropsWithChildren<{ request: MoneyRequest }>) {
  const { t } = useTranslation();
  const reviewPayment = useRequestPaymentReview(request);
  const { data: balances } = useBalances();
  const [sourceCurrency, setSourceCurrency] = useSourceCurrency(balances ?? [], request.currency);
  const amount = formatMoney(request.amountMinor, request.currency);

  return (
    <Screen
      title={t('requests.title')}
      footer={
        <>
          <ReviewButton
            label={t('requests.pay', { amount })}
            disabled={!balances}
            onPress={() => reviewPayment(sourceCurrency)}
          />
          <CloseRequestButton request={request} action="decline" />
        </>
      }
    >
      {children}
      {balances && (
        <SourceCurrencyRow
          balances={balances}
          value={sourceCurrency}
          onChange={setSourceCurrency}
        />
      )}
    </Screen>
  );
}
