import { period } from '@lanyard/core/api/exports';
import { checkExporter, checkPeriod, EXPORT_KINDS, usualPeriods } from '@lanyard/core/rules/exports';
import type { ReactElement } from 'react';
import { Page } from '@/components/common/Page';
import { Section } from '@/components/common/Section';
import { ExportRow } from '@/components/exports/ExportRow';
import { PeriodFields } from '@/components/exports/PeriodFields';
import { useCheckedForm } from '@/hooks/form';
import { useHome, useToday } from '@/hooks/home';

export function ExportsScreen(): ReactElement {
  const { user } = useHome();
  const form = useCheckedForm(period, usualPeriods(useToday())['Last month'], checkPeriod);
  return (
    <Page>
      <PeriodFields form={form} />
      <Section title="Files for Excel">
        {EXPORT_KINDS.filter((kind) => !checkExporter(kind, user)).map((kind) => (
          <ExportRow key={kind} kind={kind} form={form} />
        ))}
      </Section>
    </Page>
  );
}
