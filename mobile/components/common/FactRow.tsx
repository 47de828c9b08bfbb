import type { ReactElement, ReactNode } from 'react';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { Well, type Emblem } from './Well';

interface Props extends Emblem {
  label: string;
  value: string;
  trailing?: ReactNode;
}

export function FactRow({ label, value, trailing, ...emblem }: Props): ReactElement {
  return (
    <Inline>
      <Well {...emblem} size={40} />
      <Stack grow gap={2}>
        <Text variant="capitals" ink="muted">
          {label}
        </Text>
        <Text variant="strong" selectable>
          {value}
        </Text>
      </Stack>
      {trailing}
    </Inline>
  );
}
