import { StyleSheet, View } from 'react-native';

import type { Person, Preview } from '@/api';
import { formatMoney, formatRate, i18n } from '@/i18n';
import { Amount, Avatar, DetailRow, Group, ListRow, spacing, Text } from '@/ui';

import type { ReviewRequest, StandardRowName } from './types';

function getStandardRows(preview: Preview): { name: StandardRowName; value: string | null }[] {
  const { feeMinor, rate, totalMinor, balanceAfterMinor, sourceCurrency, currency } = preview;
  const hasBalanceAfter = balanceAfterMinor !== null && balanceAfterMinor >= 0;
  return [
    { name: 'rate', value: rate && formatRate(rate, sourceCurrency, currency) },
    {
      name: 'fee',
      value: feeMinor ? formatMoney(feeMinor, sourceCurrency) : i18n.t('review.noFee'),
    },
    { name: 'total', value: formatMoney(totalMinor, sourceCurrency) },
    {
      name: 'balanceAfter',
      value: hasBalanceAfter ? formatMoney(balanceAfterMinor, sourceCurrency) : null,
    },
  ];
}

function formatIdentity({ verifiedName, handle }: Person): string {
  return [verifiedName, handle && `@${handle}`].filter(Boolean).join(' · ');
}

function Recipient(person: Person) {
  const { name } = person;
  const identity = formatIdentity(person);

  return (
    <View accessible style={styles.recipient}>
      <Avatar name={name} />
      <View style={styles.recipientTexts}>
        <Text variant="headline">{i18n.t('review.toRecipient', { name })}</Text>
        {identity !== '' && (
          <Text variant="footnote" color="textSecondary">
            {identity}
          </Text>
        )}
      </View>
    </View>
  );
}

export function ReviewDetails({ request, preview }: { request: ReviewRequest; preview: Preview }) {
  const subtitle = request.getSubtitle?.(preview);
  const payments = request.getPayments?.(preview) ?? [];
  const footnote = request.getFootnote?.(preview);
  const standardRows = getStandardRows(preview).filter(
    ({ name, value }) => value !== null && !request.omittedRows?.includes(name),
  );

  return (
    <>
      <View style={styles.summary}>
        <Amount variant="display" amountMinor={preview.amountMinor} currency={preview.currency} />
        {subtitle ? (
          <Text variant="headline">{subtitle}</Text>
        ) : (
          preview.recipient && <Recipient {...preview.recipient} />
        )}
      </View>
      {payments.length > 1 && (
        <Group>
          {payments.map(({ recipient, amountMinor }) => (
            <ListRow
              key={recipient.handle}
              title={recipient.name}
              subtitle={formatIdentity(recipient)}
              leading={<Avatar name={recipient.name} />}
              trailing={<Amount amountMinor={amountMinor} currency={preview.currency} />}
            />
          ))}
        </Group>
      )}
      <Group>
        {request.getRows?.(preview).map((row, index) => (
          <DetailRow key={index} {...row} />
        ))}
        {standardRows.map(({ name, value }) => (
          <DetailRow
            key={name}
            label={i18n.t(`review.${name}`)}
            value={value}
            emphasized={name === 'total'}
          />
        ))}
      </Group>
      {!!footnote && (
        <Text variant="footnote" color="textSecondary">
          {footnote}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  recipient: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  recipientTexts: { flex: 1 },
});
