import { useEffect, useState } from 'react';
import { useDebouncedSearch } from '../hooks/useDebouncedSearch';
import { SearchField } from './SearchField';

interface DebouncedSearchFieldProps {
  label: string;
  /** Receives the trimmed text once typing pauses. */
  onSearch: (query: string) => void;
}

/** Holds the typed text itself, so that a keystroke does not re-render the results. */
export function DebouncedSearchField({ label, onSearch }: DebouncedSearchFieldProps) {
  const [text, setText] = useState('');
  const query = useDebouncedSearch(text).trim();
  useEffect(() => onSearch(query), [onSearch, query]);
  return <SearchField label={label} value={text} onChangeText={setText} />;
}
