import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

/** A Pressable that Space works whatever its role. In a browser, Pressable does that only for a button. */
export function Tappable({ onPress, ...props }: PressableProps & { onPress: () => void }): ReactElement {
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || props.role === 'button' || props.disabled) return;
    event.preventDefault();
    onPress();
  }
  return (
    <Pressable
      onPress={() => onPress()}
      {...(Platform.OS === 'web' && ({ onKeyDown } as object))}
      {...props}
    />
  );
}
