import { useRef, useState } from 'react';

import type { Contact } from '@/api';
import { useTranslation } from '@/i18n';
import { Screen, Sheet, type ScreenProps } from '@/ui';

import { ContactList, type ContactListProps } from './ContactList';
import { NewContactForm } from './NewContactForm';

type ContactPickerProps = Omit<ContactListProps, 'onAdd'> &
  Pick<ScreenProps, 'title' | 'leading' | 'action' | 'footer'>;

/** A whole screen that searches the user's contacts. A contact added here is selected at once. */
export function ContactPicker({
  onSelect,
  selectedIds,
  isDisabled,
  allowsGuest,
  ...screenProps
}: ContactPickerProps) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const [initialText, setInitialText] = useState('');
  const createdContactRef = useRef<Contact>(null);

  function selectCreatedContact() {
    const contact = createdContactRef.current;
    createdContactRef.current = null;
    if (contact && !isDisabled?.(contact)) onSelect(contact);
  }

  return (
    <Screen {...screenProps} scrollable={false}>
      <ContactList
        onSelect={onSelect}
        selectedIds={selectedIds}
        isDisabled={isDisabled}
        allowsGuest={allowsGuest}
        onAdd={(searchText) => {
          setInitialText(searchText);
          setIsAdding(true);
        }}
      />
      <Sheet
        title={t('contacts.newContact')}
        visible={isAdding}
        onClose={() => setIsAdding(false)}
        onClosed={selectCreatedContact}
      >
        <NewContactForm
          initialText={initialText}
          allowsGuest={allowsGuest}
          onCreated={(contact) => {
            createdContactRef.current = contact;
            setIsAdding(false);
          }}
        />
      </Sheet>
    </Screen>
  );
}
