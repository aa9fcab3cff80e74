import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { setFormErrors } from '@/api';
import { useTranslation } from '@/i18n';
import { useCurrentUser } from '@/session';
import {
  Banner,
  Button,
  DetailRow,
  DiscardGuard,
  FormTextField,
  goBack,
  Group,
  Screen,
  Section,
  Text,
} from '@/ui';

import { useUpdateProfile } from './queries';

const MAX_NAME_LENGTH = 80;

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { name, handle, email, legalName } = useCurrentUser();
  const form = useForm({ defaultValues: { name, handle } });
  const { errors, isDirty } = form.formState;
  const { mutate: updateProfile, isPending, isSuccess } = useUpdateProfile();

  // An effect, so that DiscardGuard has been switched off by the time the screen closes.
  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess]);

  const submit = form.handleSubmit((values) =>
    updateProfile(values, { onError: (error) => setFormErrors(form, error) }),
  );

  return (
    <Screen
      title={t('profile.links.edit')}
      footer={
        <Button label={t('common.save')} disabled={!isDirty} loading={isPending} onPress={submit} />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        rules={{ validate: (text) => text.trim() !== '' || t('profile.edit.nameRequired') }}
        label={t('profile.edit.name')}
        hint={t('profile.edit.nameHint')}
        maxLength={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <FormTextField
        control={form.control}
        name="handle"
        rules={{ required: t('profile.edit.handleRequired') }}
        formatText={(text) => text.replace(/[@\s]/g, '')}
        label={t('profile.edit.handle')}
        hint={t('profile.edit.handleHint')}
        leading={<Text color="textMuted">@</Text>}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      {errors.root && <Banner tone="negative" message={errors.root.message} />}
      <Section footnote={legalName ? t('profile.edit.legalNameHint') : undefined}>
        <Group>
          <DetailRow label={t('profile.edit.email')} value={email} />
          {legalName !== '' && <DetailRow label={t('profile.edit.legalName')} value={legalName} />}
        </Group>
      </Section>
      <DiscardGuard hasChanges={isDirty && !isSuccess} />
    </Screen>
  );
}
