import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { MoneyRequest } from '@/api';
import { formatDateTime, useTranslation } from '@/i18n';
import { Amount, Avatar, Badge, Button, DetailRow, Group, spacing, Text } from '@/ui';

const STATUS_TONES = {
  open: 'warning',
  paid: 'positive',
  declined: 'neutral',
  cancelled: 'neutral',
} as const;

export function RequestDetails({ request }: { request: MoneyRequest }) {
  const { t } = useTranslation();
  const { counterparty, direction, status, note } = request;

  return (
    <>
      <View style={styles.summary}>
        <Avatar name={counterparty.name} size={64} />
        <Amount
          variant="display"
          align="center"
          amountMinor={request.amountMinor}
          currency={request.currency}
        />
        <Text variant="headline" align="center">
          {t(`requests.${direction}`, { name: counterparty.name })}
        </Text>
        <Badge label={t(`requests.status.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      <Group>
        {note !== '' && <DetailRow label={t('send.note')} value={note} />}
        <DetailRow label={t('contacts.detail.verifiedName')} value={counterparty.verifiedName} />
        <DetailRow label={t('contacts.detail.handle')} value={`@${counterparty.handle}`} />
        <DetailRow label={t('requests.date')} value={formatDateTime(request.createdAt)} />
      </Group>
      {request.referenceType === 'tab' && (
        <Button
          variant="secondary"
          icon="people-outline"
          label={t('requests.openTab')}
          onPress={() => router.push(`/tabs/${request.referenceId}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm },
});
