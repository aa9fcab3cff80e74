import { router } from 'expo-router';

import { QueryState } from '@/api';
import { useTranslation } from '@/i18n';
import { Button, EmptyView, Group, Screen, Section } from '@/ui';

import { LinkedCardRow } from './LinkedCardRow';
import { useCards } from './queries';

export function CardsScreen() {
  const { t } = useTranslation();
  const query = useCards();

  return (
    <Screen
      title={t('funding.cards.title')}
      onRefresh={query.refetch}
      footer={<Button label={t('funding.addCard')} onPress={() => router.push('/cards/new')} />}
    >
      <QueryState query={query}>
        {({ cards }) =>
          cards.length === 0 ? (
            <EmptyView
              icon="card-outline"
              title={t('funding.cards.emptyTitle')}
              message={t('funding.cards.emptyMessage')}
            />
          ) : (
            <Section footnote={t('funding.form.privacy')}>
              <Group>
                {cards.map((card) => (
                  <LinkedCardRow key={card.id} card={card} />
                ))}
              </Group>
            </Section>
          )
        }
      </QueryState>
    </Screen>
  );
}
