import { useState } from 'react';

import { getErrorMessage, type Card } from '@/api';
import { useTranslation } from '@/i18n';
import { ConfirmSheet, IconButton, ListRow } from '@/ui';

import { describeCard, getCardLabel } from './describeCard';
import { useRemoveCard } from './queries';

export function LinkedCardRow({ card }: { card: Card }) {
  const { t } = useTranslation();
  const removal = useRemoveCard();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = getCardLabel(card);

  return (
    <>
      <ListRow
        {...describeCard(card)}
        subtitleColor={card.isExpired ? 'negative' : undefined}
        trailing={
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('funding.cards.removeNamed', { card: label })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('funding.cards.removeTitle')}
        message={t('funding.cards.removeMessage', { card: label })}
        confirmLabel={t('funding.cards.remove')}
        destructive
        loading={removal.isPending}
        error={removal.isError ? getErrorMessage(removal.error) : undefined}
        onConfirm={() => removal.mutate(card.id, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
        onClosed={removal.reset}
      />
    </>
  );
}
