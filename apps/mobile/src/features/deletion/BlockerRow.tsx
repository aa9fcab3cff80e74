import { router } from 'expo-router';

import type { Blocker } from '@/api';
import { formatMoney, getCurrencyName, i18n } from '@/i18n';
import { CurrencyFlag, IconTile, ListRow, type ListRowProps } from '@/ui';

type Description = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> & { path: string };

function describeBlocker({ kind, amountMinor, currency, id, name }: Blocker): Description {
  const amount = formatMoney(Math.abs(amountMinor), currency);
  switch (kind) {
    case 'balance':
      return {
        title: getCurrencyName(currency),
        subtitle: i18n.t('deletion.blockers.balance', { amount }),
        leading: <CurrencyFlag currency={currency} />,
        path: `/withdraw?currency=${currency}&amountMinor=${amountMinor}&returnTo=/profile/delete`,
      };
    case 'savings':
    case 'interest':
      return {
        title: i18n.t(`deletion.blockers.${kind}Title`),
        subtitle: i18n.t(`deletion.blockers.${kind}`, { amount }),
        leading: <IconTile icon="leaf-outline" tone="brand" />,
        path: '/savings',
      };
    case 'tab':
      return {
        title: name,
        subtitle: i18n.t(`deletion.blockers.${amountMinor < 0 ? 'owes' : 'isOwed'}`, { amount }),
        leading: <IconTile icon="receipt-outline" tone="violet" />,
        path: `/tabs/${id}`,
      };
    case 'pending_payment':
      return {
        title: name,
        subtitle: i18n.t('deletion.blockers.pending', { amount }),
        leading: <IconTile icon="time-outline" tone="warning" />,
        path: `/transactions/${id}`,
      };
  }
}

/** Opens the screen that removes the blocker. */
export function BlockerRow({ blocker }: { blocker: Blocker }) {
  const { path, ...rowProps } = describeBlocker(blocker);
  return <ListRow {...rowProps} onPress={() => router.push(path)} />;
}
