import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, QueryState, type Contact } from '@/api';
import { useTranslation } from '@/i18n';
import {
  Avatar,
  Button,
  ButtonRow,
  ConfirmSheet,
  DetailRow,
  goBack,
  Group,
  Screen,
  Sheet,
  spacing,
  Text,
} from '@/ui';

import { ContactForm } from './ContactForm';
import { Invitation } from './Invitation';
import { useContact, useRemoveContact, useUpdateContact } from './queries';

export function ContactScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useContact(id);

  return (
    <Screen title={t('contacts.detail.title')}>
      <QueryState query={query}>{(contact) => <ContactDetails contact={contact} />}</QueryState>
    </Screen>
  );
}

function ContactDetails({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'edit' | 'remove' | null>(null);
  const update = useUpdateContact(contact.id);
  const removal = useRemoveContact(contact.id);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <View style={styles.summary}>
        <Avatar name={contact.name} size={72} />
        <Text variant="title1" align="center" accessibilityRole="header">
          {contact.name}
        </Text>
      </View>
      {contact.isPayable ? <AccountDetails contact={contact} /> : <Invitation contact={contact} />}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('contacts.detail.edit')}
          onPress={() => setOpenSheet('edit')}
        />
        <Button
          variant="destructive"
          label={t('contacts.detail.remove')}
          onPress={() => setOpenSheet('remove')}
        />
      </View>
      <Sheet title={t('contacts.detail.edit')} visible={openSheet === 'edit'} onClose={closeSheet}>
        <ContactForm
          defaultValues={{ name: contact.name, identifier: contact.userId ? '' : contact.email }}
          identifierMode={contact.userId ? 'hidden' : 'optional'}
          submitLabel={t('common.save')}
          onSubmit={(values) => update.mutateAsync(values).then(closeSheet)}
        />
      </Sheet>
      <ConfirmSheet
        destructive
        title={t('contacts.detail.removeTitle', { name: contact.name })}
        message={t('contacts.detail.removeMessage')}
        confirmLabel={t('contacts.detail.removeConfirm')}
        visible={openSheet === 'remove'}
        loading={removal.isPending}
        error={removal.error ? getErrorMessage(removal.error) : undefined}
        onConfirm={() => removal.mutate(undefined, { onSuccess: goBack })}
        onClose={closeSheet}
      />
    </>
  );
}

function AccountDetails({ contact }: { contact: Contact }) {
  const { t } = useTranslation();

  return (
    <>
      <Group>
        <DetailRow label={t('contacts.detail.verifiedName')} value={contact.verifiedName} />
        <DetailRow label={t('contacts.detail.handle')} value={`@${contact.handle}`} />
        {contact.email !== '' && (
          <DetailRow label={t('contacts.detail.email')} value={contact.email} />
        )}
      </Group>
      <ButtonRow>
        <Button
          icon="arrow-up"
          label={t('send.title')}
          onPress={() => router.push(`/send?contactId=${contact.id}`)}
        />
        <Button
          variant="secondary"
          icon="arrow-down"
          label={t('requests.title')}
          onPress={() => router.push(`/request?contactId=${contact.id}`)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md },
  buttons: { gap: spacing.sm, marginTop: 'auto' },
});
