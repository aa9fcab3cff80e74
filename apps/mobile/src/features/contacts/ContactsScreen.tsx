import { router } from 'expo-router';

import { useTranslation } from '@/i18n';
import { IconButton } from '@/ui';

import { ContactPicker } from './ContactPicker';

export function ContactsScreen() {
  const { t } = useTranslation();

  return (
    <ContactPicker
      title={t('contacts.title')}
      action={
        <IconButton
          icon="qr-code-outline"
          accessibilityLabel={t('contacts.myCode.title')}
          onPress={() => router.push('/my-code')}
        />
      }
      onSelect={({ id }) => router.push(`/contacts/${id}`)}
    />
  );
}
