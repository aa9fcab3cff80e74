import { useState } from 'react';

import type { Card } from '@/api';
import { useTranslation } from '@/i18n';
import { Group, IconTile, ListRow, OptionSheet } from '@/ui';

import { describeCard } from './describeCard';

interface CardChoiceRowProps {
  label: string;
  cards: Card[];
  card: Card | undefined;
  onSelect: (cardId: string) => void;
  onAdd: () => void;
}

export function CardChoiceRow({ label, cards, card, onSelect, onAdd }: CardChoiceRowProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);

  if (!card) {
    return (
      <Group>
        <ListRow
          label={label}
          title={t('funding.noCard')}
          subtitle={t('funding.noCardHint')}
          leading={<IconTile icon="card-outline" />}
          onPress={onAdd}
        />
      </Group>
    );
  }

  const options = [
    ...cards.map((option) => ({
      ...describeCard(option),
      value: option.id,
      disabled: option.isExpired,
    })),
    { value: null, title: t('funding.addCard'), leading: <IconTile icon="add" tone="brand" /> },
  ];

  return (
    <>
      <Group>
        <ListRow {...describeCard(card)} label={label} onPress={() => setIsChoosing(true)} />
      </Group>
      <OptionSheet<string | null>
        title={label}
        visible={isChoosing}
        options={options}
        value={card.id}
        onSelect={(cardId) => (cardId === null ? onAdd() : onSelect(cardId))}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
