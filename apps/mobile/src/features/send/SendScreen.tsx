import { BalancesGate } from '@/features/balances';
import { ContactStep } from '@/features/contacts';
import { useTranslation } from '@/i18n';

import { SendForm } from './SendForm';
import { useSendReview } from './useSendReview';

export function SendScreen() {
  const { t } = useTranslation();
  const reviewSend = useSendReview();

  return (
    <BalancesGate title={t('send.title')}>
      {(balances) => (
        <ContactStep pathname="/send" title={t('send.title')} pickerTitle={t('send.pickerTitle')}>
          {(contact) => (
            <SendForm
              recipient={contact}
              balances={balances}
              onSubmit={(send) => reviewSend({ ...send, contactId: contact.id })}
            />
          )}
        </ContactStep>
      )}
    </BalancesGate>
  );
}
