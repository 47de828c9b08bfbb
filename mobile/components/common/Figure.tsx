import type { ReactElement } from 'react';
import { Stack } from './Layout';
import { Text, type Ink } from './Text';

interface Props {
  label: string;
  value: string;
  /** The one figure that its screen is about. */
  large?: boolean;
  ink?: Ink;
}

export function Figure({ label, value, large, ink }: Props): ReactElement {
  return (
    <Stack gap={2}>
      <Text variant="capitals" ink="muted">
        {label}
      </Text>
      <Text variant={large ? 'hero' : 'figure'} ink={ink}>
        {value}
      </Text>
    </Stack>
  );
}
