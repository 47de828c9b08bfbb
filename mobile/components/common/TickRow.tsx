import type { ComponentProps, ReactElement } from 'react';
import { usePalette } from '@/theme';
import { Icon } from './Icon';
import { Row } from './Row';

interface Props extends Omit<ComponentProps<typeof Row>, 'leading' | 'onPress'> {
  ticked: boolean;
  onChange: (ticked: boolean) => void;
}

/** A row that is a checkbox. */
export function TickRow({ ticked, onChange, ...row }: Props): ReactElement {
  const { accent } = usePalette();
  const box = (
    <Icon name={ticked ? 'checkbox' : 'square-outline'} size={26} color={ticked ? accent : undefined} />
  );
  return (
    <Row
      role="checkbox"
      aria-checked={ticked}
      highlighted={ticked}
      leading={box}
      onPress={() => onChange(!ticked)}
      {...row}
    />
  );
}
