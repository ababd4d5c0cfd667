import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

export type Search = {
  /** The content of the search field. */
  text: string;
  setText: (text: string) => void;
  /** The trimmed text once typing has paused; use this in requests. */
  query: string;
};

export function useSearch(initialText = ''): Search {
  const [text, setText] = useState(initialText);
  const [query, setQuery] = useState(initialText);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), text === '' ? 0 : DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return { text, setText, query };
}
