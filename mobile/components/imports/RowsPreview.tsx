import type { ImportRow } from '@lanyard/core/api/imports';
import { OUTCOMES } from '@lanyard/core/rules/imports';
import { sayCount } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Inline, Stack } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { TaskButton } from '@/components/common/TaskButton';
import { Text } from '@/components/common/Text';
import { useSaveFile } from '@/hooks/imports';
import { FileSummary, OutcomeCounts, type PreviewProps } from './FileSummary';
import { OUTCOME_LOOKS, sayImported } from './looks';
import { PreviewList } from './PreviewList';

export function RowsPreview(props: PreviewProps): ReactElement {
  const { counts, rows } = props.report;
  const groups = OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => {
    const data = rows.filter((row) => row.outcome === outcome);
    const aside = data.length < counts[outcome] && (
      <Text variant="caption" ink="muted">
        First {data.length} of {sayCount(counts[outcome], 'row')}
      </Text>
    );
    return { key: OUTCOME_LOOKS[outcome].before, aside, data };
  });
  return (
    <PreviewList
      header={
        <FileSummary {...props}>
          <OutcomeCounts report={props.report} />
        </FileSummary>
      }
      groups={groups}
      row={(row) => <RowCard {...row} />}
      footer={<Confirmation {...props} />}
    />
  );
}

function Confirmation({ kind, file, report: { counts }, onSaved }: PreviewProps): ReactElement {
  const saving = useSaveFile(kind, file, onSaved);
  const toSave = counts.added + counts.changed;
  if (counts.refused > 0) {
    return (
      <Notice
        message={`Nothing can be imported yet. Put ${sayCount(counts.refused, 'row')} right in the file, then choose it again.`}
      />
    );
  }
  if (toSave === 0) return <Notice tone="good" message="This file has nothing to add or change." />;
  return <TaskButton label={`Import ${sayImported(toSave, kind)}`} icon="checkmark" task={saving} />;
}

function RowCard({ row, outcome, subject, remarks, warning }: ImportRow): ReactElement {
  const isRefused = outcome === 'refused';
  return (
    <Card>
      <Stack>
        <Inline>
          <Stack grow>
            <Text variant="card">{subject}</Text>
          </Stack>
          {row !== null && <Pill label={`Row ${row}`} tone={isRefused ? 'bad' : 'neutral'} />}
        </Inline>
        {remarks.map(({ column, cell, message }, index) =>
          isRefused ? (
            <Stack key={index} gap={0}>
              {column ? <Labelled label={column} words={cell ?? 'empty'} /> : null}
              <Text ink="bad">{message}</Text>
            </Stack>
          ) : (
            <Labelled key={index} label={column} words={message} />
          ),
        )}
        {warning ? <Text ink="pending">{warning}</Text> : null}
      </Stack>
    </Card>
  );
}

function Labelled({ label, words }: { label?: string; words: string }): ReactElement {
  return (
    <Text>
      {label ? <Text ink="muted">{label}: </Text> : null}
      {words}
    </Text>
  );
}
