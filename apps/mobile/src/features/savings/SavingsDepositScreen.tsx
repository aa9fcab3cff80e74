import type { Savings } from '@/api';
import { useTranslation } from '@/i18n';
import { Screen } from '@/ui';

import { MoveForm } from './MoveForm';
import { IneligibilityBanner } from './SavingsBanners';
import { SavingsGate } from './SavingsGate';
import { TermsForm } from './TermsForm';

export function SavingsDepositScreen() {
  const { t } = useTranslation();
  const title = t('savings.moves.deposit.title');

  function renderStep(savings: Savings) {
    if (savings.ineligibilityCode !== null) {
      return (
        <Screen title={title}>
          <IneligibilityBanner savings={savings} />
        </Screen>
      );
    }
    if (!savings.hasAcceptedTerms) return <TermsForm savings={savings} />;
    return <MoveForm direction="deposit" savings={savings} />;
  }

  return <SavingsGate title={title}>{renderStep}</SavingsGate>;
}
