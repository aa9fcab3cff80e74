import { i18n } from '@/i18n';
import type { ReviewRow } from '@/review';
import { TextField, type TextFieldProps } from '@/ui';

const MAX_NOTE_LENGTH = 140;

export function NoteField(props: Pick<TextFieldProps, 'value' | 'onChangeText'>) {
  return (
    <TextField
      {...props}
      label={i18n.t('send.noteOptional')}
      placeholder={i18n.t('send.notePlaceholder')}
      maxLength={MAX_NOTE_LENGTH}
      returnKeyType="done"
    />
  );
}

export function buildNoteRows(note: string | undefined): ReviewRow[] {
  return note?.trim() ? [{ label: i18n.t('send.note'), value: note.trim() }] : [];
}
