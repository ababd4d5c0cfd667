import type { NoteEdit } from './schemas.ts';

const SEPARATOR = '\n\n';

/** Applies an edit that may have been made offline, keeping any text that its author has not seen. */
export function mergeNote(storedNote: string, { note, previousNote }: NoteEdit): string {
  if (storedNote === previousNote || storedNote === note) return note;

  // An earlier edit by the same author may already have been merged below the unseen text.
  const mergedSuffix = SEPARATOR + previousNote;
  const unseenText = storedNote.endsWith(mergedSuffix)
    ? storedNote.slice(0, -mergedSuffix.length)
    : storedNote;
  return [unseenText, note].filter(Boolean).join(SEPARATOR);
}
