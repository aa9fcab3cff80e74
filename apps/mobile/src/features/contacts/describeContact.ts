import type { Contact } from '@/api';
import { i18n } from '@/i18n';

export type Identity = Pick<Contact, 'name' | 'verifiedName' | 'handle'>;

export function describeIdentity({ verifiedName, handle }: Omit<Identity, 'name'>): string {
  return [verifiedName, handle && `@${handle}`].filter(Boolean).join(' · ');
}

export function describeContact(contact: Contact): string {
  if (contact.isPayable) return describeIdentity(contact);
  return i18n.t(contact.userId ? 'contacts.unavailable' : 'contacts.notOnDito');
}
