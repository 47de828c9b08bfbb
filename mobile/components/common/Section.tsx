import type { ReactElement, ReactNode } from 'react';
import { Stack } from './Layout';
import { Text } from './Text';

export function Heading({ children }: { children: string }): ReactElement {
  return (
    <Text variant="section" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

/** A heading over stacked cards. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap={10}>
      <Heading>{title}</Heading>
      <Stack>{children}</Stack>
    </Stack>
  );
}
