import { useState } from 'react';

import { getErrorMessage, type Transaction } from '@/api';
import { NoteField } from '@/features/send';
import { useTranslation } from '@/i18n';
import { Banner, Button, Sheet, type SheetProps } from '@/ui';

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
      title={t('send.note')}
      visible={visible}
      onClose={onClose}
      dismissible={!isPending}
      footer={<Button label={t('common.save')} loading={isPending} onPress={saveNote} />}
    >
      <NoteField value={note} onChangeText={setNote} />
      {error && <Banner tone="negative" message={getErrorMessage(error)} />}
    </Sheet>
  );
}
