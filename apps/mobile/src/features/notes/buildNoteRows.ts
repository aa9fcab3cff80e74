import { i18n } from '@/i18n';
import type { ReviewRow } from '@/review';

export function buildNoteRows(note: string | undefined): ReviewRow[] {
  return note?.trim() ? [{ label: i18n.t('notes.label'), value: note.trim() }] : [];
}
