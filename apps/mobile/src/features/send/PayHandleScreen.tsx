import { useLocalSearchParams } from 'expo-router';

import { getErrorMessage, QueryState, type Money } from '@/api';
import { BalancesGate } from '@/features/balances';
import { useCreateContact, useHandleOwner } from '@/features/contacts';
import { useTranslation } from '@/i18n';
import { Screen } from '@/ui';

import { SendForm } from './SendForm';
import { useSendReview, type Send } from './useSendReview';

/** Send, opened from a user's link or QR code. They become a contact only on Review. */
export function PayHandleScreen() {
  const { t } = useTranslation();
  const { handle } = useLocalSearchParams<{ handle: string }>();

  return (
    <BalancesGate title={t('send.title')}>
      {(balances) => <HandleSendForm key={handle} handle={handle} balances={balances} />}
    </BalancesGate>
  );
}

function HandleSendForm({ handle, balances }: { handle: string; balances: Money[] }) {
  const { t } = useTranslation();
  const reviewSend = useSendReview();
  const query = useHandleOwner(handle);
  const creation = useCreateContact();
  const owner = query.data;

  function submit(send: Omit<Send, 'contactId'>) {
    const contactId = owner?.contactId ?? creation.data?.id;
    if (contactId) return reviewSend({ ...send, contactId });
    creation.mutate(
      { identifier: handle, name: '' },
      { onSuccess: ({ id }) => reviewSend({ ...send, contactId: id }) },
    );
  }

  if (!owner) {
    return (
      <Screen title={t('send.title')}>
        <QueryState query={query} />
      </Screen>
    );
  }
  return (
    <SendForm
      recipient={{ name: owner.verifiedName, verifiedName: null, handle: owner.handle }}
      balances={balances}
      onSubmit={submit}
      isSubmitting={creation.isPending}
      error={creation.error ? getErrorMessage(creation.error) : undefined}
    />
  );
}
