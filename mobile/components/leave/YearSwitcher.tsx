import { YEARS } from '@lanyard/core/api/fields';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/common/IconButton';
import { Inline, SpacedRow } from '@/components/common/Layout';
import { Heading } from '@/components/common/Section';
import { Text } from '@/components/common/Text';

interface Props {
  title: string;
  year: number;
  onChange: (year: number) => void;
}

/** A heading, and the year that what follows it is about. */
export function YearSwitcher({ title, year, onChange }: Props): ReactElement {
  return (
    <SpacedRow>
      <Heading>{title}</Heading>
      <Inline gap={0}>
        <IconButton
          icon="chevron-back"
          label="Previous year"
          disabled={year <= YEARS.first}
          onPress={() => onChange(year - 1)}
        />
        <Text variant="figure" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next year"
          disabled={year >= YEARS.last}
          onPress={() => onChange(year + 1)}
        />
      </Inline>
    </SpacedRow>
  );
}
