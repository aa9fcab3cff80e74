import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChatAmountRow, ChatMessage } from '@/api';
import { spellOutAmounts } from '@/i18n';
import { openLink } from '@/live';
import { Amount, Button, CurrencyFlag, Group, ListRow, spacing, Text } from '@/ui';

/** `children` are the reply's Proposal card and options. */
export function Reply({ message, children }: { message: ChatMessage; children: ReactNode }) {
  const { text, rows, link, topic } = message;

  return (
    <View style={styles.reply} testID="chat-reply">
      <Text selectable accessibilityLabel={spellOutAmounts(text)}>
        {text}
      </Text>
      {rows.length > 0 && (
        <Group>
          {rows.map((row, index) => (
            <AmountRow key={index} row={row} topic={topic} />
          ))}
        </Group>
      )}
      {children}
      {link && (
        <Button
          label={link.label}
          icon="arrow-forward"
          variant="secondary"
          size="compact"
          onPress={() => openLink(link.path)}
          style={styles.link}
        />
      )}
    </View>
  );
}

function AmountRow({ row, topic }: { row: ChatAmountRow; topic: ChatMessage['topic'] }) {
  const { label, detail, amountMinor, currency, link } = row;

  return (
    <ListRow
      title={label}
      subtitle={detail}
      leading={topic === 'balance' && <CurrencyFlag currency={currency} />}
      trailing={
        <Amount amountMinor={amountMinor} currency={currency} signed={topic === 'transactions'} />
      }
      onPress={link ? () => openLink(link) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  reply: { gap: spacing.md },
  link: { alignSelf: 'flex-start' },
});
