import { router } from 'expo-router';

import type { Share, Tab, TabEntry } from '@/api';
import { formatDateTime, formatMoney, formatRate, i18n, useTranslation } from '@/i18n';
import { Amount, Avatar, Badge, DetailRow, DetailSummary, Group, ListRow, Section } from '@/ui';

import { getMemberLabel, getMemberName } from '../memberNames';
import { getEntryTitle } from './describeEntry';
import { EntryTile } from './EntryTile';

function describeShare({ splitMode, rate, currency }: TabEntry, { weight, isDisputed }: Share) {
  if (isDisputed) return i18n.t('tabs.entry.returnedToPayer');
  if (splitMode === 'shares') return i18n.t('tabs.entry.shareCount', { count: weight });
  return splitMode === 'exact' && rate ? formatMoney(weight, currency) : undefined;
}

export function EntryDetails({ tab, entry }: { tab: Tab; entry: TabEntry }) {
  const { t } = useTranslation();
  const { kind, amountMinor, currency, rate, isDeleted } = entry;

  return (
    <>
      <DetailSummary
        icon={<EntryTile entry={entry} size={56} />}
        amount={{ amountMinor, currency, struck: isDeleted }}
        title={getEntryTitle(tab, entry)}
        badge={isDeleted && <Badge label={t('tabs.entry.deleted')} tone="negative" />}
      />
      <Group>
        <DetailRow
          label={t('tabs.tab')}
          value={tab.name}
          onPress={() => router.dismissTo(`/tabs/${tab.id}`)}
        />
        {kind === 'expense' ? (
          <DetailRow label={t('tabs.entry.paidBy')} value={getMemberLabel(tab, entry.payerId)} />
        ) : (
          <DetailRow label={t('tabs.entry.method')} value={t(`tabs.entry.methods.${kind}`)} />
        )}
        <DetailRow label={t('tabs.entry.date')} value={formatDateTime(entry.createdAt)} />
        {!!rate && (
          <DetailRow
            label={t('tabs.entry.converted', { currency: tab.currency })}
            value={formatMoney(entry.tabAmountMinor, tab.currency)}
          />
        )}
        {!!rate && (
          <DetailRow
            label={t('tabs.entry.rate')}
            value={formatRate(rate, currency, tab.currency)}
          />
        )}
      </Group>
      {kind === 'expense' && (
        <Section title={t(`tabs.entry.splits.${entry.splitMode}`)}>
          <Group testID="shares">
            {entry.shares.map((share) => (
              <ListRow
                key={share.memberId}
                title={getMemberLabel(tab, share.memberId)}
                subtitle={describeShare(entry, share)}
                subtitleColor={share.isDisputed ? 'warning' : undefined}
                leading={<Avatar name={getMemberName(tab, share.memberId)} />}
                trailing={
                  <Amount
                    amountMinor={share.amountMinor}
                    currency={tab.currency}
                    struck={share.isDisputed}
                  />
                }
              />
            ))}
          </Group>
        </Section>
      )}
    </>
  );
}
