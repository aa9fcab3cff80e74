import type { Contact } from '@/api';
import { useTranslation } from '@/i18n';

import { ContactForm } from './ContactForm';
import { useCreateContact } from './queries';

interface NewContactFormProps {
  /** A name, handle or email that the user has already typed. */
  initialText: string;
  allowsGuest?: boolean;
  onCreated: (contact: Contact) => void;
}

export function NewContactForm({ initialText, allowsGuest, onCreated }: NewContactFormProps) {
  const { t } = useTranslation();
  const creation = useCreateContact();
  const isIdentifier = initialText.includes('@');

  return (
    <ContactForm
      defaultValues={{
        identifier: isIdentifier ? initialText : '',
        name: isIdentifier ? '' : initialText,
      }}
      identifierMode={allowsGuest ? 'optional' : 'required'}
      submitLabel={t('contacts.form.add')}
      onSubmit={async (values) => onCreated(await creation.mutateAsync(values))}
    />
  );
}
