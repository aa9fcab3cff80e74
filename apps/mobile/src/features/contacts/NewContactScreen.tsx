import { useLocalSearchParams } from 'expo-router';

import { useTranslation } from '@/i18n';
import { MoneyGate } from '@/session';
import { goBack, Screen, useToast } from '@/ui';

import { NewContactForm } from './NewContactForm';

export function NewContactScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { name = '' } = useLocalSearchParams<{ name?: string }>();

  return (
    <MoneyGate title={t('contacts.newContact')}>
      <Screen title={t('contacts.newContact')}>
        <NewContactForm
          initialText={name}
          onCreated={(contact) => {
            showToast({ message: t('contacts.form.added', { name: contact.name }) });
            goBack();
          }}
        />
      </Screen>
    </MoneyGate>
  );
}
