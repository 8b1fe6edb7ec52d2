import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

/** Returns the trimmed `text` once typing pauses. Cleared text applies at once. */
export function useSearchTerm(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text && debouncedText.trim();
}
