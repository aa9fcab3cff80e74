import type { ReactNode } from 'react';

import { QueryState, type Card } from '@/api';
import { useTranslation } from '@/i18n';
import { EmptyView, Screen } from '@/ui';

import { useCards } from './queries';

interface CardsGateProps {
  title: string;
  children: (cards: Card[]) => ReactNode;
}

/** Waits for the user's cards, and replaces the screen while there is no card provider. */
export function CardsGate({ title, children }: CardsGateProps) {
  const { t } = useTranslation();
  const query = useCards();

  if (query.data?.isProviderAvailable) return children(query.data.cards);
  return (
    <Screen title={title}>
      <QueryState query={query}>
        {() => (
          <EmptyView
            icon="card-outline"
            tone="warning"
            title={t('funding.unavailable.title')}
            message={t('funding.unavailable.message')}
            action={{
              label: t('common.retry'),
              variant: 'secondary',
              loading: query.isFetching,
              onPress: () => void query.refetch(),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
