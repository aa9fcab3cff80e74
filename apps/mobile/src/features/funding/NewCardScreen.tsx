import { useTranslation } from '@/i18n';
import { MoneyGate } from '@/session';

import { CardForm } from './CardForm';
import { CardsGate } from './CardsGate';

export function NewCardScreen() {
  const { t } = useTranslation();
  const title = t('funding.addCard');

  return (
    <MoneyGate title={title}>
      <CardsGate title={title}>{() => <CardForm />}</CardsGate>
    </MoneyGate>
  );
}
