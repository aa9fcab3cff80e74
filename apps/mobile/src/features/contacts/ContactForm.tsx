import { useForm } from 'react-hook-form';

import { setFormErrors } from '@/api';
import { useTranslation } from '@/i18n';
import { Banner, Button, FormTextField } from '@/ui';

import type { ContactValues } from './queries';

const MAX_NAME_LENGTH = 80;

interface ContactFormProps {
  defaultValues: ContactValues;
  identifierMode: 'required' | 'optional' | 'hidden';
  submitLabel: string;
  onSubmit: (values: ContactValues) => Promise<void>;
}

export function ContactForm({
  defaultValues,
  identifierMode,
  submitLabel,
  onSubmit,
}: ContactFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  const { errors, isSubmitting } = form.formState;
  const submit = form.handleSubmit((values) =>
    onSubmit(values).catch((error: unknown) => setFormErrors(form, error)),
  );

  return (
    <>
      {identifierMode !== 'hidden' && (
        <FormTextField
          control={form.control}
          name="identifier"
          rules={{
            required: identifierMode === 'required' && t('contacts.form.identifierRequired'),
          }}
          label={t('contacts.form.identifier')}
          placeholder={t('contacts.form.identifierPlaceholder')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('name')}
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        rules={{
          validate: (name, { identifier }) =>
            Boolean(name.trim() || identifier.trim()) || t('contacts.form.nameRequired'),
        }}
        label={t('contacts.form.name')}
        placeholder={t('contacts.form.namePlaceholder')}
        hint={t('contacts.form.nameHint')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {errors.root && <Banner tone="negative" message={errors.root.message} />}
      <Button label={submitLabel} loading={isSubmitting} onPress={submit} />
    </>
  );
}
