import { BalancesGate } from '@/features/balances';
import { ContactStep } from '@/features/contacts';
import { useTranslation } from '@/i18n';

import { ScheduleForm } from './ScheduleForm';

export function NewScheduleScreen() {
  const { t } = useTranslation();
  const title = t('recurring.form.title');

  return (
    <BalancesGate title={title}>
      {(balances) => (
        <ContactStep
          pathname="/recurring/new"
          title={title}
          pickerTitle={t('recurring.form.pickerTitle')}
        >
          {(contact) => <ScheduleForm contact={contact} balances={balances} />}
        </ContactStep>
      )}
    </BalancesGate>
  );
}
