import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { setFormErrors, type Tab, type TabEntry } from '@/api';
import { formatMoney, formatRate, useTranslation, validateAmount } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Banner, CurrencyAmountInput, DiscardGuard, FormTextField, Screen } from '@/ui';

import { useSaveExpense } from '../queries';
import { SubmitButton } from '../SubmitButton';
import { buildSplit, MAX_DESCRIPTION_LENGTH, type ExpenseValues } from './expenseValues';
import { PayerField } from './PayerField';
import { SplitEditor } from './SplitEditor';
import { SplitStatus } from './SplitStatus';
import { useLivePreview } from './useLivePreview';

interface ExpenseFormProps {
  tab: Tab;
  title: string;
  defaultValues: ExpenseValues;
  expense?: TabEntry;
  onSaved: () => void;
}

export function ExpenseForm({ tab, title, defaultValues, expense, onSaved }: ExpenseFormProps) {
  const { t } = useTranslation();
  const lock = useMoneyLock();
  // A live update must not replace the version that this form's values came from.
  const [edited] = useState(expense);
  const form = useForm({ defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;
  const [amountText, currency, splitMode, shareValues] = useWatch({
    control: form.control,
    name: ['amountText', 'currency', 'splitMode', 'shareValues'],
  });
  const split = buildSplit({ amountText, currency, splitMode, shareValues });
  const live = useLivePreview(tab.id, split && { ...split, expenseId: edited?.id });
  const saving = useSaveExpense(tab.id, edited);

  const submit = form.handleSubmit(async ({ description, payerId }) => {
    if (!split) return form.setError('root', { message: t('tabs.form.invalidShare') });
    try {
      await saving.mutateAsync({ ...split, description, payerId });
      onSaved();
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  function setValues(values: Partial<Pick<ExpenseValues, 'splitMode' | 'shareValues'>>) {
    if (values.splitMode) form.setValue('splitMode', values.splitMode, { shouldDirty: true });
    if (values.shareValues) form.setValue('shareValues', values.shareValues, { shouldDirty: true });
    form.clearErrors('root');
  }

  const conversion = live.preview?.tabRate
    ? t('tabs.form.converted', {
        amount: formatMoney(live.preview.tabAmountMinor, tab.currency),
        rate: formatRate(live.preview.tabRate, live.preview.currency, tab.currency),
      })
    : undefined;

  return (
    <Screen
      title={title}
      footer={
        <>
          {errors.root ? (
            <Banner tone="negative" message={errors.root.message} />
          ) : (
            <SplitStatus live={live} isExact={splitMode === 'exact'} />
          )}
          <SubmitButton
            label={edited ? t('common.save') : t('tabs.form.submit')}
            disabled={!live.isOutdated && Boolean(live.preview?.refusalCode)}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {lock && <Banner tone="warning" title={lock.title} message={lock.message} />}
      <Controller
        control={form.control}
        name="amountText"
        rules={{ validate: (text, values) => validateAmount(text, values.currency) }}
        render={({ field, fieldState }) => (
          <CurrencyAmountInput
            ref={field.ref}
            autoFocus={defaultValues.amountText === ''}
            value={field.value}
            onChangeText={field.onChange}
            currency={currency}
            onCurrencyChange={(code) => form.setValue('currency', code, { shouldDirty: true })}
            hint={conversion ?? t('tabs.form.inTab', { name: tab.name })}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="description"
        rules={{ validate: (text) => text.trim() !== '' || t('tabs.form.descriptionRequired') }}
        label={t('tabs.form.description')}
        placeholder={t('tabs.form.descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        enterKeyHint="done"
      />
      <PayerField tab={tab} control={form.control} />
      <SplitEditor
        tab={tab}
        values={{ currency, splitMode, shareValues }}
        live={live}
        onChange={setValues}
      />
      <DiscardGuard hasChanges={isDirty} />
    </Screen>
  );
}
