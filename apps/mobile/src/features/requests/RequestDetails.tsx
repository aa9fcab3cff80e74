import { router } from 'expo-router';

import type { MoneyRequest } from '@/api';
import { formatDateTime, useTranslation } from '@/i18n';
import { Avatar, Badge, Button, DetailRow, DetailSummary, Group } from '@/ui';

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
      <DetailSummary
        icon={<Avatar name={counterparty.name} size={64} />}
        amount={{ amountMinor: request.amountMinor, currency: request.currency }}
        title={t(`requests.${direction}`, { name: counterparty.name })}
        badge={<Badge label={t(`requests.status.${status}`)} tone={STATUS_TONES[status]} />}
      />
      <Group>
        {note !== '' && <DetailRow label={t('notes.label')} value={note} />}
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
