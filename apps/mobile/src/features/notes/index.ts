export { buildNoteRows } from './buildNoteRows';
export { NoteField } from './NoteField';
