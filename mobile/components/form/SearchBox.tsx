import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { TextBox } from './TextField';

const PAUSE_MS = 250;

/** Keeps its own text, and tells of it when the typing pauses. */
export function SearchBox({
  label,
  onSearch,
}: {
  label: string;
  onSearch: (text: string) => void;
}): ReactElement {
  const [text, setText] = useState('');
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => search(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <TextBox
      label={label}
      placeholder={label}
      icon="search"
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      value={text}
      onChangeText={setText}
    />
  );
}
