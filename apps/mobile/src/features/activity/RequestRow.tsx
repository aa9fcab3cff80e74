import { router } from 'expo-router';

import type { MoneyRequest } from '@/api';
import { useTranslation } from '@/i18n';
import { Amount, Avatar, ListRow, Text } from '@/ui';

type RequestRowProps = { request: MoneyRequest; isAmountHidden?: boolean };

/** An open money request. Its screen has Pay, Decline, Remind and Cancel. */
export function RequestRow({ request, isAmountHidden }: RequestRowProps) {
  const { t } = useTranslation();
  const { id, direction, counterparty, amountMinor, currency, note } = request;
  const isIncoming = direction === 'incoming';

  return (
    <ListRow
      title={counterparty.name}
      subtitle={note || t(`activity.requests.${direction}`)}
      leading={<Avatar name={counterparty.name} />}
      trailing={
        <>
          <Amount amountMinor={amountMinor} currency={currency} hidden={isAmountHidden} />
          <Text variant="footnote" weight="medium" color={isIncoming ? 'brandText' : 'textMuted'}>
            {t(isIncoming ? 'activity.requests.pay' : 'activity.requests.waiting')}
          </Text>
        </>
      }
      onPress={() => router.push(`/requests/${id}`)}
    />
  );
}
