import { useTranslation } from '@/i18n';

import { MoveForm } from './MoveForm';
import { SavingsGate } from './SavingsGate';

export function SavingsWithdrawalScreen() {
  const { t } = useTranslation();

  return (
    <SavingsGate title={t('savings.moves.withdrawal.title')}>
      {(savings) => <MoveForm direction="withdrawal" savings={savings} />}
    </SavingsGate>
  );
}
