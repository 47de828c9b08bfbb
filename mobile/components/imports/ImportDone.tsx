import { IMPORT_KINDS, type ImportKind } from '@lanyard/core/rules/imports';
import type { ReactElement } from 'react';
import { useGoBack } from '@/app/navigation/screens';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Well } from '@/components/common/Well';
import { useAnnouncement } from '@/hooks/announcement';
import { FileSummary, OutcomeCounts, type StepProps } from './FileSummary';
import { IMPORT_LOOKS, sayImported } from './looks';

export function ImportDone({
  onShow,
  ...step
}: StepProps & { onShow: (kind: ImportKind) => void }): ReactElement {
  const { kind, report } = step;
  const next = IMPORT_KINDS[IMPORT_KINDS.indexOf(kind) + 1];
  const message = `Imported ${sayImported(report.counts.added + report.counts.changed, kind)}`;
  const goBack = useGoBack();
  useAnnouncement(message);
  return (
    <Page footer={<Button label="Done" onPress={goBack} />}>
      <Notice tone="good" message={message} />
      <FileSummary {...step}>
        <OutcomeCounts report={report} />
      </FileSummary>
      {next && (
        <Section title="Next">
          <Row
            leading={<Well {...IMPORT_LOOKS[next].emblem} size={40} />}
            title={`Import ${next}`}
            onPress={() => onShow(next)}
          />
        </Section>
      )}
    </Page>
  );
}
