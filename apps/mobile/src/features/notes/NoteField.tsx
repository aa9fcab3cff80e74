import { useTranslation } from '@/i18n';
import { TextField, type TextFieldProps } from '@/ui';

const MAX_NOTE_LENGTH = 140;

export function NoteField(props: Pick<TextFieldProps, 'value' | 'onChangeText'>) {
  const { t } = useTranslation();

  return (
    <TextField
      {...props}
      label={t('notes.optionalLabel')}
      placeholder={t('notes.placeholder')}
      maxLength={MAX_NOTE_LENGTH}
      enterKeyHint="done"
    />
  );
}
