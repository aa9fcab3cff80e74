import { QueryState, type PixOverview } from '@/api';
import { useTranslation } from '@/i18n';
import { EmptyView, radius, Screen, Skeleton, SkeletonList } from '@/ui';

import { PayOptions } from './PayOptions';
import { usePixOverview } from './queries';
import { RecentPayees } from './RecentPayees';
import { SetupActions } from './SetupActions';
import { SetupChecklist } from './SetupChecklist';
import { getCurrentStep } from './setupSteps';

export function PixScreen() {
  const { t } = useTranslation();
  const query = usePixOverview();
  const setup = query.data?.setup;
  const currentStep = setup?.isAvailable ? getCurrentStep(setup) : undefined;

  return (
    <Screen
      title={t('pix.title')}
      onRefresh={query.refetch}
      footer={currentStep && <SetupActions step={currentStep} />}
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton width="100%" height={176} radius={radius.header} />
            <SkeletonList rowCount={3} />
          </>
        }
      >
        {(overview) => <Overview {...overview} />}
      </QueryState>
    </Screen>
  );
}

function Overview({ setup, recentPayees }: PixOverview) {
  const { t } = useTranslation();

  if (!setup.isAvailable) {
    return (
      <EmptyView
        icon="time-outline"
        tone="warning"
        title={t('pix.unavailableTitle')}
        message={t('pix.unavailableMessage')}
      />
    );
  }
  if (getCurrentStep(setup)) return <SetupChecklist setup={setup} />;
  return (
    <>
      <PayOptions usdBalanceMinor={setup.usdBalanceMinor} />
      <RecentPayees payees={recentPayees} />
    </>
  );
}
