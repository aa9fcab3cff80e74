import type { Contact } from '@/api';
import { ContactPicker } from '@/features/contacts';
import type { ButtonProps } from '@/ui';

import { SubmitButton } from '../SubmitButton';

interface PeoplePickerProps {
  title: string;
  contactIds: string[];
  onChange: (contactIds: string[]) => void;
  /** Accounts that are already in the tab. */
  memberUserIds?: (string | null)[];
  submit: ButtonProps;
  error: unknown;
}

/** A screen that chooses several contacts, guests included. */
export function PeoplePicker({
  contactIds,
  onChange,
  memberUserIds = [],
  submit,
  error,
  ...screenProps
}: PeoplePickerProps) {
  function toggleContact({ id }: Contact) {
    onChange(
      contactIds.includes(id) ? contactIds.filter((other) => other !== id) : [...contactIds, id],
    );
  }

  return (
    <ContactPicker
      {...screenProps}
      allowsGuest
      selectedIds={contactIds}
      onSelect={toggleContact}
      isDisabled={({ userId, isPayable }) =>
        userId !== null && (!isPayable || memberUserIds.includes(userId))
      }
      footer={<SubmitButton {...submit} error={error} />}
    />
  );
}
