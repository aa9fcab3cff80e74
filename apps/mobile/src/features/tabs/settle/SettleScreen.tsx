import { useLocalSearchParams } from 'expo-router';

import {
  QueryState,
  type Money,
  type SettlementPaymentRequest,
  type SettlementPlan,
  type Tab,
} from '@/api';
import { BalancesGate, SourceCurrencyRow, useSourceCurrency } from '@/features/balances';
import { formatMoney, useTranslation } from '@/i18n';
import { ReviewButton } from '@/review';
import { EmptyView, goBack, Screen, useToast } from '@/ui';

import { LargeNet } from '../Net';
import { useRequestSettlement, useSettlementPlan } from '../queries';
import { SubmitButton } from '../SubmitButton';
import { TabGate } from '../TabGate';
import { PlanSections } from './PlanSections';
import { useSettlementReview } from './useSettlementReview';

export function SettleScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t('tabs.settleUp');

  return (
    <BalancesGate title={title}>
      {(balances) => (
        <TabGate tabId={id} title={title}>
          {(tab) => <Settlement tab={tab} balances={balances} />}
        </TabGate>
      )}
    </BalancesGate>
  );
}

function Settlement({ tab, balances }: { tab: Tab; balances: Money[] }) {
  const { t } = useTranslation();
  const query = useSettlementPlan(tab.id);
  const reviewSettlement = useSettlementReview();
  const [sourceCurrency, setSourceCurrency] = useSourceCurrency(balances, tab.currency);

  function reviewPayments(payments?: SettlementPaymentRequest[]) {
    const doneHref = `/tabs/${tab.id}`;
    reviewSettlement({ tabId: tab.id, tabName: tab.name, sourceCurrency, payments, doneHref });
  }

  function renderFooter({ payableMinor, requestableMinor }: SettlementPlan) {
    if (requestableMinor > 0) return <RequestButton tab={tab} amountMinor={requestableMinor} />;
    if (payableMinor === 0) return null;
    const amount = formatMoney(payableMinor, tab.currency);
    return (
      <ReviewButton label={t('tabs.settle.pay', { amount })} onPress={() => reviewPayments()} />
    );
  }

  return (
    <Screen
      title={t('tabs.settleUp')}
      onRefresh={query.refetch}
      footer={query.data && renderFooter(query.data)}
    >
      <QueryState query={query}>
        {({ steps, payableMinor }) => (
          <>
            {steps.length === 0 ? (
              <EmptyView
                icon="checkmark-done"
                tone="positive"
                title={t('tabs.settle.settledTitle')}
                message={t('tabs.settle.settledMessage')}
                action={{ label: t('common.done'), onPress: goBack }}
              />
            ) : (
              <LargeNet netMinor={tab.netMinor} currency={tab.currency} />
            )}
            <PlanSections tab={tab} steps={steps} onPay={(payment) => reviewPayments([payment])}>
              {payableMinor > 0 && (
                <SourceCurrencyRow
                  balances={balances}
                  value={sourceCurrency}
                  onChange={setSourceCurrency}
                />
              )}
            </PlanSections>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function RequestButton({ tab, amountMinor }: { tab: Tab; amountMinor: number }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const request = useRequestSettlement(tab.id);
  const confirmRequest = () => showToast({ message: t('tabs.settle.requestsSent') });

  return (
    <SubmitButton
      label={t('tabs.settle.request', { amount: formatMoney(amountMinor, tab.currency) })}
      error={request.error}
      loading={request.isPending}
      onPress={() => request.mutate(undefined, { onSuccess: confirmRequest })}
    />
  );
}
