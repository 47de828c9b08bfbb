import { IMPORT_COLUMNS, type ImportKind } from '@lanyard/core/rules/imports';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Inline, Stack } from '@/components/common/Layout';
import { Page } from '@/components/common/Page';
import { Section } from '@/components/common/Section';
import { TaskButton } from '@/components/common/TaskButton';
import { Text } from '@/components/common/Text';
import { Well } from '@/components/common/Well';
import { useTemplate } from '@/hooks/imports';
import type { Task } from '@/hooks/task';
import { IMPORT_LOOKS } from './looks';

export function ImportGuide({ kind, choosing }: { kind: ImportKind; choosing: Task }): ReactElement {
  const { label, emblem, takes } = IMPORT_LOOKS[kind];
  const template = useTemplate(kind);
  return (
    <Page
      footer={
        <TaskButton
          label="Choose a file"
          icon="folder-open-outline"
          task={choosing}
          whenOffline="You are offline. A file can be imported once the signal is back."
        />
      }
    >
      <Card>
        <Inline>
          <Well {...emblem} />
          <Stack grow gap={2}>
            <Text variant="card">{label} from a file</Text>
            <Text variant="caption" ink="muted">
              Nothing is saved until you confirm
            </Text>
          </Stack>
        </Inline>
        <Text>{takes}</Text>
        <TaskButton
          label="Get the template"
          icon="download-outline"
          look="plain"
          task={template}
          whenOffline=""
        />
      </Card>
      <Section title="Columns">
        <Card>
          {Object.values(IMPORT_COLUMNS[kind]).map(({ heading, hint }) => (
            <Stack key={heading} gap={0}>
              <Text variant="strong">{heading}</Text>
              <Text variant="caption" ink="muted">
                {hint}
              </Text>
            </Stack>
          ))}
        </Card>
        <Text variant="caption" ink="muted">
          They can come in any order. A missing column or a blank cell leaves what is in Lanyard as it is.
        </Text>
      </Section>
    </Page>
  );
}
