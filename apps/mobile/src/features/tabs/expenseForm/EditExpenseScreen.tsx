import { router } from 'expo-router';

import { useTranslation } from '@/i18n';
import { MoneyGate } from '@/session';
import { useToast } from '@/ui';

import { EntryGate } from '../entries/EntryGate';
import { ExpenseForm } from './ExpenseForm';
import { buildEditedValues } from './expenseValues';

export function EditExpenseScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const title = t('tabs.form.editTitle');

  return (
    <MoneyGate title={title}>
      <EntryGate title={title}>
        {(tab, expense) => (
          <ExpenseForm
            tab={tab}
            title={title}
            expense={expense}
            defaultValues={buildEditedValues(expense)}
            onSaved={() => {
              showToast({ message: t('tabs.form.saved') });
              router.dismissTo(`/tabs/${tab.id}/entries/${expense.id}`);
            }}
          />
        )}
      </EntryGate>
    </MoneyGate>
  );
}
