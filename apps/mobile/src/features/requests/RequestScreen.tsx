import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { QueryState, type MoneyRequest } from '@/api';
import { describeIdentity } from '@/features/contacts';
import { formatDateTime, useTranslation } from '@/i18n';
import { Amount, Avatar, Badge, Button, DetailRow, Group, Screen, spacing, Text } from '@/ui';

import { IncomingRequestActions, OutgoingRequestActions } from './RequestActions';
import { useMoneyRequest } from './queries';

const STATUS_TONES = {
  open: 'warning',
  paid: 'positive',
  declined: 'neutral',
  cancelled: 'neutral',
} as const;

export function RequestScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMoneyRequest(id);

  return (
    <Screen title={t('requests.title')} onRefresh={query.refetch}>
      <QueryState query={query}>{(request) => <RequestDetails request={request} />}</QueryState>
    </Screen>
  );
}

function RequestDetails({ request }: { request: MoneyRequest }) {
  const { t } = useTranslation();
  const { counterparty, direction, status, note } = request;
  const Actions = direction === 'incoming' ? IncomingRequestActions : OutgoingRequestActions;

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
        <DetailRow label={t('requests.verifiedAs')} value={describeIdentity(counterparty)} />
        <DetailRow label={t('requests.requestedAt')} value={formatDateTime(request.createdAt)} />
      </Group>
      {request.referenceType === 'tab' && (
        <Button
          variant="secondary"
          icon="people-outline"
          label={t('requests.openTab')}
          onPress={() => router.push(`/tabs/${request.referenceId}`)}
        />
      )}
      {status === 'open' && <Actions request={request} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm },
});
