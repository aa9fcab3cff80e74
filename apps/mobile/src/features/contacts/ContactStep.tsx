import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryState, type Contact } from '@/api';
import { Screen } from '@/ui';

import { ContactPicker } from './ContactPicker';
import { Invitation } from './Invitation';
import { useContact } from './queries';

interface ContactStepProps {
  /** The current route, which is pushed again with the chosen `contactId`. */
  pathname: string;
  title: string;
  pickerTitle: string;
  children: (contact: Contact) => ReactNode;
}

/** Renders `children` with the route's `contactId` if that contact can be paid, or asks for one. */
export function ContactStep({ pathname, title, pickerTitle, children }: ContactStepProps) {
  const params = useLocalSearchParams<{ contactId?: string }>();

  if (params.contactId) {
    return (
      <ChosenContact contactId={params.contactId} title={title}>
        {children}
      </ChosenContact>
    );
  }
  return (
    <ContactPicker
      title={pickerTitle}
      onSelect={({ id }) => router.push({ pathname, params: { ...params, contactId: id } })}
    />
  );
}

type ChosenContactProps = Pick<ContactStepProps, 'title' | 'children'> & { contactId: string };

function ChosenContact({ contactId, title, children }: ChosenContactProps) {
  const query = useContact(contactId);

  if (query.data?.isPayable) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query}>{(contact) => <Invitation contact={contact} />}</QueryState>
    </Screen>
  );
}
