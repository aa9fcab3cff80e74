import { useTranslation } from '@/i18n';
import { goBack } from '@/ui';

import { SavingsGate } from './SavingsGate';
import { TermsForm } from './TermsForm';

/** The terms as a remedy of Review, which reopens when this screen closes. */
export function TermsScreen() {
  const { t } = useTranslation();

  return (
    <SavingsGate title={t('savings.terms.title')}>
      {(savings) => <TermsForm savings={savings} onAccepted={goBack} />}
    </SavingsGate>
  );
}
