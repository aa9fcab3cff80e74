import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ErrorBanner, toApiError } from '@/api';
import { useTranslation } from '@/i18n';
import { Button, Introduction, Screen, useRemainingSeconds, useToast } from '@/ui';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { useSendCode, useVerifyCode } from './queries';

const RESEND_DELAY_MS = 30_000;

export function CodeScreen() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeForm email={email} /> : <Redirect href="/sign-in" />;
}

function CodeForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const verifyCode = useVerifyCode(email);
  const sendCode = useSendCode();
  const [code, setCode] = useState('');
  const [resendAtMs, setResendAtMs] = useState(() => Date.now() + RESEND_DELAY_MS);
  const secondsUntilResend = useRemainingSeconds(resendAtMs);
  const failure = verifyCode.error ?? sendCode.error;
  const isCodeRefused = verifyCode.isError && toApiError(verifyCode.error).isRefusal;

  function submit(completeCode: string) {
    sendCode.reset();
    verifyCode.mutate(completeCode, {
      onError: (error) => toApiError(error).isRefusal && setCode(''),
    });
  }

  function changeCode(nextCode: string) {
    if (verifyCode.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submit(nextCode);
    else verifyCode.reset();
  }

  function resendCode() {
    verifyCode.reset();
    sendCode.mutate(email, {
      onSuccess: () => {
        setCode('');
        setResendAtMs(Date.now() + RESEND_DELAY_MS);
        showToast({ message: t('signIn.code.resent') });
      },
    });
  }

  return (
    <Screen
      footer={
        <Button
          label={verifyCode.isError && !isCodeRefused ? t('common.retry') : t('signIn.code.submit')}
          disabled={code.length < CODE_LENGTH}
          loading={verifyCode.isPending}
          onPress={() => submit(code)}
        />
      }
    >
      <Introduction title={t('signIn.code.title')} message={t('signIn.code.message', { email })} />
      <CodeInput value={code} onChange={changeCode} isInvalid={isCodeRefused} />
      <ErrorBanner error={failure} />
      <Button
        label={
          secondsUntilResend > 0
            ? t('signIn.code.resendIn', { seconds: secondsUntilResend })
            : t('signIn.code.resend')
        }
        variant="plain"
        size="compact"
        disabled={secondsUntilResend > 0 || verifyCode.isPending}
        loading={sendCode.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}
