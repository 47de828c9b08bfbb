import type { ImportReport } from '@lanyard/core/api/imports';
import { OUTCOMES, type ImportKind } from '@lanyard/core/rules/imports';
import { sayAmount } from '@lanyard/core/rules/wording';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Inline, Stack } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import { TaskButton } from '@/components/common/TaskButton';
import { Text } from '@/components/common/Text';
import { Well } from '@/components/common/Well';
import type { Preview } from '@/hooks/imports';
import type { Task } from '@/hooks/task';
import { IMPORT_LOOKS, OUTCOME_LOOKS } from './looks';

export interface StepProps extends Preview {
  kind: ImportKind;
  choosing: Task;
}

export interface PreviewProps extends StepProps {
  onSaved: (saved: ImportReport) => void;
}

/** The file, and what holds for it as a whole. */
export function FileSummary({
  kind,
  file,
  report,
  choosing,
  children,
}: StepProps & { children: ReactNode }): ReactElement {
  return (
    <Stack>
      <Card>
        <Inline>
          <Well icon="document-text-outline" hue={IMPORT_LOOKS[kind].emblem.hue} />
          <Text variant="card">{file.name}</Text>
        </Inline>
        {children}
        {report.unusedColumns.length > 0 && (
          <Text variant="caption" ink="muted">
            Columns not used: {report.unusedColumns.join(', ')}
          </Text>
        )}
        <TaskButton
          label="Choose another file"
          icon="folder-open-outline"
          look="plain"
          task={choosing}
          whenOffline=""
        />
      </Card>
      {report.warnings.map((warning) => (
        <Notice key={warning} tone="pending" message={warning} />
      ))}
    </Stack>
  );
}

export function OutcomeCounts({ report: { counts, saved } }: { report: ImportReport }): ReactElement {
  return (
    <Inline wrap gap={20}>
      {OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => {
        const { before, after, ink } = OUTCOME_LOOKS[outcome];
        return (
          <Figure
            key={outcome}
            label={saved ? after : before}
            value={sayAmount(String(counts[outcome]))}
            ink={ink}
          />
        );
      })}
    </Inline>
  );
}
