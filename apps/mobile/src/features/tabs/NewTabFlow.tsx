import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getCurrencyName, useTranslation } from '@/i18n';
import { useCurrentUser } from '@/session';
import {
  BackInterceptor,
  Button,
  CurrencyFlag,
  CurrencyPicker,
  DiscardGuard,
  Screen,
  SelectField,
} from '@/ui';

import { PeoplePicker } from './members/PeoplePicker';
import { useCreateTab } from './queries';
import { TabNameField } from './TabNameField';

interface NewTabFlowProps {
  onCreated: (tabId: string) => void;
  /** Replaces going back from the first step. */
  onCancel?: () => void;
}

/** Asks for a name and currency, then for the people. */
export function NewTabFlow({ onCreated, onCancel }: NewTabFlowProps) {
  const { t } = useTranslation();
  const { displayCurrency } = useCurrentUser();
  const form = useForm({ defaultValues: { name: '' } });
  const [currency, setCurrency] = useState(displayCurrency);
  const [contactIds, setContactIds] = useState<string[]>([]);
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const [isChoosingPeople, setIsChoosingPeople] = useState(false);
  const creation = useCreateTab();
  const { isDirty } = form.formState;
  const stepBack = isChoosingPeople ? () => setIsChoosingPeople(false) : onCancel;
  const choosePeople = form.handleSubmit(() => setIsChoosingPeople(true));

  function createTab() {
    const values = { name: form.getValues('name'), currency, contactIds };
    creation.mutate(values, { onSuccess: (tab) => onCreated(tab.id) });
  }

  return (
    <>
      {isChoosingPeople ? (
        <PeoplePicker
          title={t('tabs.create.peopleTitle')}
          contactIds={contactIds}
          onChange={setContactIds}
          error={creation.error}
          submit={{
            label: t('tabs.create.submit', { count: contactIds.length }),
            variant: contactIds.length > 0 ? 'primary' : 'secondary',
            loading: creation.isPending,
            onPress: createTab,
          }}
        />
      ) : (
        <Screen
          title={t('tabs.newTab')}
          footer={<Button label={t('common.continue')} onPress={choosePeople} />}
        >
          <TabNameField control={form.control} autoFocus onSubmitEditing={choosePeople} />
          <SelectField
            label={t('tabs.create.currency')}
            hint={t('tabs.create.currencyHint')}
            placeholder={t('amount.chooseCurrency')}
            value={getCurrencyName(currency)}
            leading={<CurrencyFlag currency={currency} size={26} />}
            onPress={() => setIsChoosingCurrency(true)}
          />
        </Screen>
      )}
      <CurrencyPicker
        visible={isChoosingCurrency}
        value={currency}
        onSelect={setCurrency}
        onClose={() => setIsChoosingCurrency(false)}
      />
      {stepBack ? <BackInterceptor onBack={stepBack} /> : <DiscardGuard hasChanges={isDirty} />}
    </>
  );
}
