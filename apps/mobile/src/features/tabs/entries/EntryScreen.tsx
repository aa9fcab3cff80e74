import { router, useLocalSearchParams } from 'expo-router';

import { PagedList } from '@/api';
import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { IconButton, Screen, SectionHeader } from '@/ui';

import { useEvents } from '../queries';
import { EntryActions } from './EntryActions';
import { EntryDetails } from './EntryDetails';
import { EntryGate } from './EntryGate';
import { EventRow } from './EventRow';

export function EntryScreen() {
  const { t } = useTranslation();
  const { id, entryId } = useLocalSearchParams<{ id: string; entryId: string }>();
  const isLocked = useMoneyLock() !== null;
  const eventsQuery = useEvents(id, { entryId });

  const editButton = (
    <IconButton
      icon="create-outline"
      accessibilityLabel={t('tabs.form.editTitle')}
      disabled={isLocked}
      onPress={() => router.push(`/tabs/${id}/entries/${entryId}/edit`)}
    />
  );

  return (
    <EntryGate title={t('tabs.entry.expenseTitle')}>
      {(tab, entry, refetchEntry) => (
        <Screen
          title={t(`tabs.entry.${entry.kind === 'expense' ? 'expenseTitle' : 'repaymentTitle'}`)}
          scrollable={false}
          action={entry.kind === 'expense' && !entry.isDeleted && editButton}
        >
          <PagedList
            query={eventsQuery}
            renderRow={(event) => <EventRow tab={tab} event={event} showDay />}
            onRefresh={() => Promise.all([refetchEntry(), eventsQuery.refetch()])}
            header={
              <>
                <EntryDetails tab={tab} entry={entry} />
                <EntryActions tab={tab} entry={entry} />
                <SectionHeader title={t('tabs.detail.history')} />
              </>
            }
          />
        </Screen>
      )}
    </EntryGate>
  );
}
