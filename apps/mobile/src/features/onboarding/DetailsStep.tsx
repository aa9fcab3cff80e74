import { subYears } from 'date-fns/subYears';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';

import { formatIsoDate, useTranslation } from '@/i18n';
import { Button, DateField, FormTextField, Introduction, Screen, SelectField } from '@/ui';

import { CountryCode } from './CountryCode';
import { useCountryName, type IdentityDetails } from './queries';
import { StepProgress } from './StepProgress';

const MAX_NAME_LENGTH = 80;
const EARLIEST_DATE_OF_BIRTH = '1900-01-01';
const INITIAL_AGE_YEARS = 30;

interface DetailsStepProps {
  form: UseFormReturn<IdentityDetails>;
  onChooseCountry: () => void;
  onContinue: () => void;
}

export function DetailsStep({ form, onChooseCountry, onContinue }: DetailsStepProps) {
  const { t } = useTranslation();
  const { control } = form;
  const countryName = useCountryName(useWatch({ control, name: 'country' }));
  const today = new Date();

  return (
    <Screen
      title={t('onboarding.title')}
      leading="close"
      footer={<Button label={t('common.continue')} onPress={form.handleSubmit(onContinue)} />}
    >
      <StepProgress step="details" />
      <Introduction
        title={t('onboarding.details.title')}
        message={t('onboarding.details.message')}
      />
      <FormTextField
        control={control}
        name="legalName"
        rules={{ validate: (name) => name.trim() !== '' || t('onboarding.details.nameRequired') }}
        label={t('onboarding.details.legalName')}
        placeholder={t('onboarding.details.legalNamePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="dateOfBirth"
        rules={{ required: t('onboarding.details.dateRequired') }}
        render={({ field, fieldState }) => (
          <DateField
            label={t('onboarding.details.dateOfBirth')}
            value={field.value || null}
            onChange={field.onChange}
            error={fieldState.error?.message}
            hint={t('onboarding.details.dateHint')}
            minimumDate={EARLIEST_DATE_OF_BIRTH}
            maximumDate={formatIsoDate(today)}
            initialDate={formatIsoDate(subYears(today, INITIAL_AGE_YEARS))}
            startsFromYear
          />
        )}
      />
      <Controller
        control={control}
        name="country"
        rules={{ required: t('onboarding.details.countryRequired') }}
        render={({ field, fieldState }) => (
          <SelectField
            label={t('onboarding.details.country')}
            value={countryName}
            placeholder={t('onboarding.country.placeholder')}
            leading={!!countryName && <CountryCode code={field.value} />}
            error={fieldState.error?.message}
            onPress={onChooseCountry}
          />
        )}
      />
    </Screen>
  );
}
