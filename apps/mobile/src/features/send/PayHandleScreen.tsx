import { router, useLocalSearchParams } from 'expo-router';

import { getErrorMessage, QueryGate, toApiError, type Money } from '@/api';
import { BalancesGate } from '@/features/balances';
import { useCreateContact, useHandleOwner } from '@/features/contacts';
import { useTranslation } from '@/i18n';
import { EmptyView, Screen } from '@/ui';

import { SendForm } from './SendForm';
import { useSendReview, type Send } from './useSendReview';

const UNPAYABLE_CODES = ['handle_not_found', 'contact_is_self'];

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

  function submit(send: Omit<Send, 'contactId'>) {
    const contactId = query.data?.contactId ?? creation.data?.id;
    if (contactId) return reviewSend({ ...send, contactId });
    creation.mutate(
      { identifier: handle, name: '' },
      { onSuccess: ({ id }) => reviewSend({ ...send, contactId: id }) },
    );
  }

  if (query.error && UNPAYABLE_CODES.includes(toApiError(query.error).code)) {
    return (
      <Screen title={t('send.title')}>
        <EmptyView
          icon="person-outline"
          tone="neutral"
          title={t('send.unpayableLink')}
          message={getErrorMessage(query.error)}
          action={{ label: t('send.chooseContact'), onPress: () => router.replace('/send') }}
        />
      </Screen>
    );
  }
  return (
    <QueryGate title={t('send.title')} query={query}>
      {(owner) => (
        <SendForm
          recipient={{ name: owner.verifiedName, verifiedName: null, handle: owner.handle }}
          balances={balances}
          onSubmit={submit}
          isSubmitting={creation.isPending}
          error={creation.error ? getErrorMessage(creation.error) : undefined}
        />
      )}
    </QueryGate>
  );
}
