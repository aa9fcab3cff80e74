import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { setFormErrors, toApiError } from '@/api';
import { useTranslation } from '@/i18n';
import { Banner, Button, FormTextField, Introduction, Screen } from '@/ui';

import { useSendCode } from './queries';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

export function EmailScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: '' } });
  const sendCode = useSendCode();
  const rootError = form.formState.errors.root?.message;
  const canRetry = rootError !== undefined && !toApiError(sendCode.error).isRefusal;

  const submit = form.handleSubmit((values) => {
    if (sendCode.isPending) return;
    const email = values.email.trim();
    sendCode.mutate(email, {
      onSuccess: () => router.push({ pathname: '/sign-in/code', params: { email } }),
      onError: (error) => setFormErrors(form, error),
    });
  });

  return (
    <Screen
      footer={
        <Button
          label={canRetry ? t('common.retry') : t('signIn.email.submit')}
          loading={sendCode.isPending}
          onPress={submit}
        />
      }
    >
      <Introduction title={t('signIn.email.title')} message={t('signIn.email.message')} />
      <FormTextField
        control={form.control}
        name="email"
        rules={{ validate: (email) => EMAIL_PATTERN.test(email) || t('signIn.email.invalid') }}
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      {!!rootError && <Banner tone="negative" message={rootError} />}
    </Screen>
  );
}
