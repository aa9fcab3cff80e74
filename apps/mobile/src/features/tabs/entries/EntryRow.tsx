import type { Tab, TabEntrySummary } from '@/api';
import { formatMoney, useTranslation } from '@/i18n';
import { Amount, ListRow, Text } from '@/ui';

import { getShortLabel } from '../memberNames';
import { getEntryTitle } from './describeEntry';
import { EntryTile } from './EntryTile';

interface EntryRowProps {
  tab: Tab;
  entry: TabEntrySummary;
  onPress: () => void;
}

export function EntryRow({ tab, entry, onPress }: EntryRowProps) {
  const { t } = useTranslation();
  const { kind, amountMinor, currency, netMinor, disputedMinor } = entry;
  const rowProps = {
    title: getEntryTitle(tab, entry),
    leading: <EntryTile entry={entry} />,
    onPress,
  };

  if (kind !== 'expense') {
    return (
      <ListRow
        {...rowProps}
        subtitle={t(`tabs.entry.methods.${kind}`)}
        trailing={<Amount amountMinor={amountMinor} currency={currency} color="textSecondary" />}
      />
    );
  }

  const payment = t('tabs.entry.paid', {
    name: getShortLabel(tab, entry.payerId),
    amount: formatMoney(amountMinor, currency),
  });
  const direction = netMinor > 0 ? 'lent' : 'borrowed';
  return (
    <ListRow
      {...rowProps}
      subtitle={disputedMinor > 0 ? `${t('tabs.entry.disputed')} · ${payment}` : payment}
      subtitleColor={disputedMinor > 0 ? 'warning' : undefined}
      trailing={
        <>
          {netMinor !== 0 && <Amount amountMinor={netMinor} currency={tab.currency} signed />}
          <Text variant="footnote" color="textMuted">
            {t(`tabs.entry.${netMinor === 0 ? 'unaffected' : direction}`)}
          </Text>
        </>
      }
    />
  );
}
