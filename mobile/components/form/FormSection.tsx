import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';

export function FormSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <Text variant="section" ink="accent" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}
