import { useState } from 'react';

import { QueryState } from '@/api';
import { useTranslation } from '@/i18n';
import { Screen } from '@/ui';

import { IdentityFlow } from './IdentityFlow';
import { useVerification } from './queries';
import { StartStep } from './StartStep';
import { VerificationStatus } from './VerificationStatus';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const query = useVerification();
  // The time of the submission that the open form replaces: null for the first, undefined while
  // the form is closed. The form so closes as soon as a newer submission exists.
  const [replacedAt, setReplacedAt] = useState<string | null>();

  if (!query.data) {
    return (
      <Screen title={t('onboarding.title')} leading="close">
        <QueryState query={query} />
      </Screen>
    );
  }

  const { status, submission } = query.data;
  const submittedAt = submission?.createdAt ?? null;
  const openForm = () => setReplacedAt(submittedAt);

  if (replacedAt === submittedAt) return <IdentityFlow previousDetails={submission} />;
  if (status === 'none') return <StartStep onStart={openForm} />;
  return <VerificationStatus status={status} submission={submission} onResubmit={openForm} />;
}
