import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useDebouncedValue } from '../../utils';
import { SearchField } from './SearchField';

interface DebouncedSearchFieldProps {
  placeholder: string;
  /** Receives the trimmed text once typing pauses. Pass a state setter. */
  onSearch: (search: string) => void;
}

/** Holds the typed text itself, so that a keystroke does not render the parent and its results. */
export function DebouncedSearchField({
  placeholder,
  onSearch,
}: DebouncedSearchFieldProps): ReactElement {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  useEffect(() => {
    onSearch(search);
  }, [onSearch, search]);
  return (
    <SearchField
      placeholder={placeholder}
      value={text}
      onChangeText={setText}
    />
  );
}
