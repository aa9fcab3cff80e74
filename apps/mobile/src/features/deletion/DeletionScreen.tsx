import { useState } from 'react';

import { ErrorBanner, getErrorMessage, QueryState, type Deletion } from '@/api';
import { formatDate, useTranslation } from '@/i18n';
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
  Group,
  Introduction,
  Screen,
  Section,
  Text,
} from '@/ui';

import { BlockerRow } from './BlockerRow';
import { useDeletion, useRequestDeletion, useWithdrawDeletionRequest } from './queries';

export function DeletionScreen() {
  const { t } = useTranslation();
  const query = useDeletion();

  return (
    <Screen
      title={t('profile.links.deletion')}
      onRefresh={query.refetch}
      footer={query.data && <DeletionActions deletion={query.data} />}
    >
      <QueryState query={query}>{(deletion) => <DeletionDetails deletion={deletion} />}</QueryState>
    </Screen>
  );
}

function DeletionDetails({ deletion: { requestedAt, blockers } }: { deletion: Deletion }) {
  const { t } = useTranslation();
  const state = blockers.length > 0 ? 'blocked' : 'ready';

  return (
    <>
      {requestedAt ? (
        <Banner
          tone="warning"
          title={t('deletion.requestedOn', { date: formatDate(requestedAt) })}
          message={t(`deletion.${state}.requested`)}
        />
      ) : (
        <Introduction title={t('deletion.title')} message={t(`deletion.${state}.message`)} />
      )}
      {state === 'blocked' && (
        <Section size="small" title={t('deletion.blockers.title')}>
          <Group>
            {blockers.map((blocker) => (
              <BlockerRow
                key={`${blocker.kind}-${blocker.id ?? blocker.currency}`}
                blocker={blocker}
              />
            ))}
          </Group>
        </Section>
      )}
      {(['erased', 'kept'] as const).map((topic) => (
        <Section key={topic} size="small" title={t(`deletion.${topic}.title`)}>
          <Card>
            <Text variant="subhead">{t(`deletion.${topic}.message`)}</Text>
          </Card>
        </Section>
      ))}
    </>
  );
}

function DeletionActions({ deletion: { requestedAt, blockers } }: { deletion: Deletion }) {
  const { t } = useTranslation();
  const request = useRequestDeletion();
  const withdrawal = useWithdrawDeletionRequest();
  const [isConfirming, setIsConfirming] = useState(false);
  const state = blockers.length > 0 ? 'blocked' : 'ready';

  return (
    <>
      <ErrorBanner error={withdrawal.error} />
      {(!requestedAt || state === 'ready') && (
        <Button
          label={t(`deletion.${state}.action`)}
          variant="destructive"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {!!requestedAt && (
        <Button
          label={t('deletion.withdraw')}
          variant="secondary"
          loading={withdrawal.isPending}
          onPress={() => withdrawal.mutate()}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t(`deletion.${state}.confirmMessage`)}
        confirmLabel={t(`deletion.${state}.confirm`)}
        destructive
        loading={request.isPending}
        error={request.isError ? getErrorMessage(request.error) : undefined}
        onConfirm={() => request.mutate(undefined, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
        onClosed={request.reset}
      />
    </>
  );
}
