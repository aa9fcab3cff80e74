export { buildNoteRows, NoteField } from './note';
export { useSendReview } from './useSendReview';
