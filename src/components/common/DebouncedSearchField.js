import { useEffect, useState } from 'react';

import SearchField from './SearchField';

const SEARCH_DELAY_MS = 250;

/**
 * A SearchField above a long list. A key press re-renders only the field: `onChange`, which must be stable, is
 * called when typing pauses, and at once when the text is cleared. Changing `value` to '' clears the field.
 */
export default function DebouncedSearchField({ value, onChange, ...fieldProps }) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value === '') {
      setText('');
    }
  }

  useEffect(() => {
    const timer = text === value ? undefined : setTimeout(() => onChange(text), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, value, onChange]);

  function changeText(nextText) {
    setText(nextText);
    if (nextText === '') {
      onChange('');
    }
  }

  return <SearchField value={text} onChange={changeText} {...fieldProps} />;
}
