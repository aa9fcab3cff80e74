import { useState } from 'react';

import { ErrorBanner, type Transaction } from '@/api';
import { NoteField } from '@/features/notes';
import { useTranslation } from '@/i18n';
import { Button, Sheet, type SheetProps } from '@/ui';

import { useUpdateNote } from './queries';

type NoteSheetProps = Pick<SheetProps, 'visible' | 'onClose'> & { transaction: Transaction };

export function NoteSheet({ transaction, visible, onClose }: NoteSheetProps) {
  const { t } = useTranslation();
  const [note, setNote] = useState(transaction.note);
  const { mutate, isPending, error } = useUpdateNote();

  function saveNote() {
    mutate({ path: { id: transaction.id }, body: { note } }, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={t('notes.label')}
      visible={visible}
      onClose={onClose}
      dismissible={!isPending}
      footer={<Button label={t('common.save')} loading={isPending} onPress={saveNote} />}
    >
      <NoteField value={note} onChangeText={setNote} />
      <ErrorBanner error={error} />
    </Sheet>
  );
}
