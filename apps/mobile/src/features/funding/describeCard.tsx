import type { Card } from '@/api';
import { i18n } from '@/i18n';
import type { ListRowProps } from '@/ui';

import { CardArtwork } from './CardArtwork';

/** "Visa •••• 4242" */
export function getCardLabel({ brand, lastFour }: Card): string {
  return i18n.t('funding.card.label', { brand: i18n.t(`funding.brands.${brand}`), lastFour });
}

/** The content of a card's row, in a list or a sheet of options. */
export function describeCard(card: Card): Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  const date = `${String(card.expiryMonth).padStart(2, '0')}/${String(card.expiryYear).slice(-2)}`;
  return {
    title: getCardLabel(card),
    subtitle: i18n.t(card.isExpired ? 'funding.card.expired' : 'funding.card.expires', { date }),
    leading: <CardArtwork brand={card.brand} />,
  };
}
