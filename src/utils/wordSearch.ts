import { foldText } from './text';

/** True if every word of `searchText` occurs in one of `values`, in any order. */
export function containsAllWords(values: string[], searchText: string): boolean {
  const foldedValues = foldText(values.join(' '));
  return foldText(searchText)
    .split(' ')
    .every((word) => foldedValues.includes(word));
}
