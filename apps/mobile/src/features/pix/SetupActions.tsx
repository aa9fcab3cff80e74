import { router } from 'expo-router';
import { useState } from 'react';

import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Button } from '@/ui';

import { ADD_FUNDS_HREF, EXCHANGE_TO_USD_HREF } from './links';
import type { SetupStep } from './setupSteps';
import { TermsSheet } from './TermsSheet';

const RETURN_PARAMETER = 'returnTo=/pix';

/** The buttons that complete the checklist's current step. */
export function SetupActions({ step }: { step: SetupStep }) {
  const { t } = useTranslation();
  const lock = useMoneyLock();
  const [areTermsVisible, setAreTermsVisible] = useState(false);

  return (
    <>
      {step === 'identity' && lock?.action && <Button {...lock.action} />}
      {step === 'paymentSetup' && (
        <Button
          label={t('pix.setup.paymentSetup.action')}
          disabled={lock !== null}
          onPress={() => setAreTermsVisible(true)}
        />
      )}
      {step === 'funds' && (
        <>
          <Button
            label={t('review.addFunds')}
            disabled={lock !== null}
            onPress={() => router.push(`${ADD_FUNDS_HREF}&${RETURN_PARAMETER}`)}
          />
          <Button
            label={t('pix.exchangeToUsd')}
            variant="secondary"
            disabled={lock !== null}
            onPress={() => router.push(`${EXCHANGE_TO_USD_HREF}&${RETURN_PARAMETER}`)}
          />
        </>
      )}
      <TermsSheet visible={areTermsVisible} onClose={() => setAreTermsVisible(false)} />
    </>
  );
}
