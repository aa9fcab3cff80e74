import { router, useLocalSearchParams } from 'expo-router';

import { QueryGate, type Tab, type Transaction } from '@/api';
import { useTransaction } from '@/features/activity';
import { useTranslation } from '@/i18n';
import { MoneyGate } from '@/session';
import { useToast } from '@/ui';

import { TabGate } from '../TabGate';
import { ExpenseForm } from './ExpenseForm';
import { buildNewValues } from './expenseValues';
import { TabChooser } from './TabChooser';

export function AddExpenseScreen() {
  const { t } = useTranslation();
  const { tabId, transactionId } = useLocalSearchParams<{
    tabId?: string;
    transactionId?: string;
  }>();
  const title = t('tabs.addExpense');

  return (
    <MoneyGate title={title}>
      {tabId ? (
        <TabGate tabId={tabId} title={title}>
          {(tab) =>
            transactionId ? (
              <PaymentExpenseForm tab={tab} transactionId={transactionId} />
            ) : (
              <NewExpenseForm tab={tab} />
            )
          }
        </TabGate>
      ) : (
        <TabChooser onSelect={(id) => router.setParams({ tabId: id })} />
      )}
    </MoneyGate>
  );
}

function PaymentExpenseForm({ tab, transactionId }: { tab: Tab; transactionId: string }) {
  const { t } = useTranslation();
  const query = useTransaction(transactionId);

  return (
    <QueryGate title={t('tabs.addExpense')} query={query}>
      {(payment) => <NewExpenseForm tab={tab} payment={payment} />}
    </QueryGate>
  );
}

function NewExpenseForm({ tab, payment }: { tab: Tab; payment?: Transaction }) {
  const { t } = useTranslation();
  const showToast = useToast();

  return (
    <ExpenseForm
      tab={tab}
      title={t('tabs.addExpense')}
      defaultValues={buildNewValues(tab, payment)}
      onSaved={() => {
        showToast({ message: t('tabs.form.added') });
        router.dismissTo(`/tabs/${tab.id}`);
      }}
    />
  );
}
